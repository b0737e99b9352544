export const DOSAGE_FORMS = `
알약,정제,서방정,장용정,필름코팅정|tablets,caplets,pills
캡슐|capsules,softgels
주사제,주사액,주사|injection,injectable,~syringe,~vial,~infusion,~intravenous
시럽,물약|oral solution,oral suspension,oral liquid,~syrup
연고|ointment,topical cream,topical gel,~cream,~gel
파스,패치|transdermal,medicated patch,~patch
좌약|suppository
스프레이제|topical spray,~spray,~aerosol
가루약,과립|granules,oral powder
`;
