export { AddCaseScreen } from './add-case-screen.tsx';
export { FormScreen } from './form/form-screen.tsx';
export { LetterScreen } from './letter/letter-screen.tsx';
export { RedressScreen } from './redress-screen.tsx';
export { RequestScreen } from './request-screen.tsx';
export { RequestsScreen } from './requests-screen.tsx';
