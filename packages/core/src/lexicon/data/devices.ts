export const DEVICES = `
체온계|thermometer
혈압계|blood pressure monitor
혈당 측정기,혈당계|glucose meter,glucose monitor,glucose test strips
인슐린 펌프|insulin pump
수액 펌프,약물 주입기|infusion pump,syringe pump
주사기|syringe
주삿바늘|needle
카테터|catheter
인공호흡기|ventilator
양압기|cpap,bipap
산소 발생기|oxygen concentrator
네뷸라이저|nebulizer
제세동기,심장충격기|defibrillator
심박동기|pacemaker
스텐트|stent
임플란트|dental implant,~implant
유방 보형물|breast implant
인공 관절|hip system,knee system,joint prosthesis
보청기|hearing aid
콘택트렌즈|contact lens
렌즈 세척액|contact lens solution
휠체어|wheelchair
병원 침대|hospital bed
환자 리프트|patient lift
환자 감시 장치|patient monitor
산소포화도 측정기|oximeter
내시경|endoscope
초음파 기기|ultrasound
엑스레이|x-ray
진단 키트,자가검사키트|test kit,antigen test,~assay
임신 테스트기|pregnancy test
콘돔|condom
반창고,밴드|bandage,wound dressing
거즈|gauze
봉합사|suture
유축기|breast pump
투석기|dialysis machine,dialyzer
`;
