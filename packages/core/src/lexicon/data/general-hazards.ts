export const GENERAL_HAZARDS = `
미생물 오염,세균수,미생물|microbial,microbiological,bacteria,pathogenic
유해 화학물질,유해물질|chemical hazard,~chemical
환경 유해|~environment
부상 위험,상해|injury,injuries
표시 오류,표시불량,표시기재,오기|labeling,labelling,mislabeled,mislabelled,misbranded,~label,not declared,undeclared,does not declare
포장 결함,포장 불량,용기 불량|defective container,packaging defect,leaking,~packaging
제조 불량,제조불량|manufacturing defect,defective
품질 기준 부적합,부적합,품질부적합|out of specification,failed,~product quality
오염|contamination,contaminated
성능 이상|~performance
발암물질,발암|carcinogen,carcinogenic
`;
