export const MEDICINE_HAZARDS = `
니트로사민 불순물,니트로소,니트로사민|nitrosamine,nitroso,ndma,ndea<carcinogen
불순물|impurity,degradation
함량 부적합,함량|subpotent,superpotent,sub-potent,potency
용출 부적합,용출|dissolution
안정성 부적합,안정성시험|stability
`;
