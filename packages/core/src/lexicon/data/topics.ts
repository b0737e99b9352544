export const TOPICS = `
환불,환급,반환,돌려받,돌려주,돌려줘|refund,refunded,money back,reimbursement
해지,해약,중도해지,중도 해지,그만두|terminate,terminated,terminating,termination,quit
취소,해제,결항|cancel,cancelled,canceled,cancelling,canceling,cancellation
청약철회,철회,반품|withdrawal,withdraw,return,returned,returning,cooling-off
위약금,수수료,취소수수료,취소 수수료|penalty,cancellation fee,fee
교환|exchange,exchanged
수리,무상수리,에이에스|repair,repaired
배상,보상,변상,손해배상|compensation,compensate,damages
분실,잃어버,없어졌,사라졌|lost,missing
파손,훼손,깨졌,부서졌,망가졌,찢어졌|damaged,broken,damage,broke,ruined,torn,cracked,scratched
하자,불량,결함,고장|defect,defective,faulty
변색,탈색,이염,얼룩|discoloured,discolored,stain,stained,faded
수축,줄어들,줄었|shrunk,shrink,shrank
지연,연착,늦게|delay,delayed,late
폐업,먹튀,문 닫,부도|closed down,bankrupt,closed,out of business,shut down
연락두절,연락 두절,잠수|unreachable
과다 청구,과다청구,바가지|overcharged,overcharge
허위 광고,과장 광고,허위광고|false advertising
유효기간,유효 기간,만료,소멸시효|expiry,expired,validity
품질보증,보증기간|warranty
헬스장,헬스,휘트니스,피트니스,체력단련,스포츠센터|gym,fitness center
필라테스|pilates
요가|yoga
개인 트레이닝,피티|personal training
골프장,골프연습장|golf course
수영장|swimming lessons
세탁소,세탁,드라이클리닝|laundry,dry cleaning,dry cleaner
의류,옷,세탁물|clothes,clothing
이사,이삿짐,포장이사,이사화물|moving company,moving,movers,house move
택배,배송,운송물|delivery,delivered,parcel,courier,shipping
항공권,비행기표,항공사,항공기,항공편|flight,airline,plane ticket,air ticket,airfare
수하물,위탁수하물|baggage,luggage
여행사,패키지여행,여행|travel agency,package tour,travel,tour,trip
숙박,호텔,펜션,숙소|hotel,accommodation,guesthouse,motel
렌터카,렌트카|rental car,car rental
중고차|used car
정비소,정비|car repair,mechanic
상품권,기프티콘,모바일상품권,쿠폰|gift card,voucher,coupon
포인트,마일리지|loyalty points,mileage
인터넷쇼핑몰,쇼핑몰,전자상거래,온라인 쇼핑|online shop,online shopping
직구,해외직구,구매대행,배송대행|overseas purchase,buying agent
홈쇼핑|home shopping
중고거래,중고 거래|second-hand
방문판매,방문 판매,홍보관|door-to-door,door-to-door sale,doorstep sale
전화권유,텔레마케팅|telemarketing
다단계|multi-level marketing
정기결제,자동결제,구독|subscription
렌탈,임대차|rental contract,rental,lease
할부,항변권|instalment,installment
신용카드|credit card
부정사용,도용|unauthorised use,identity theft
보험,보험금|insurance,insurance claim,insurer
실손보험,실비보험,실손,실비|medical insurance
자동차보험|car insurance
대출|loan
유사투자자문,주식리딩방,리딩방|investment advice
상조|funeral plan
예식장,웨딩홀,결혼식|wedding,wedding hall,wedding venue
결혼중개,결혼정보|matchmaking
산후조리원|postpartum care
사진 촬영,스튜디오,성장앨범|photo studio
학원,수강료|academy,hagwon,tuition,language school
인터넷 강의,인강,온라인 강의|online course,online class,online lecture
학습지|workbook subscription
유학,어학연수|study abroad
공연,콘서트|concert
게임,아이템|game,online game
통신요금,이동통신,통신사|phone bill,mobile carrier,phone plan,phone contract
초고속인터넷,인터넷 약정,인터넷서비스|broadband,internet contract,internet service,internet provider
소액결제|micropayment
로밍|roaming
성형수술,성형|cosmetic surgery,plastic surgery
치과|dentist,dental
피부과,피부관리|skin clinic
수술|surgery
오진,진단 지연|misdiagnosis
부작용|side effect
미용실,파마|hair salon,hairdresser
반려동물,강아지,애완견,반려견|puppy,pet
동물병원|vet
아파트,분양|apartment
인테리어,리모델링|renovation
누수|water leak
고시원|gosiwon
보증금,전세,계약금,예약금|deposit,down payment
미성년자|minor
식중독|food poisoning
회원권|membership
고지의무|duty of disclosure
보이스피싱,전화사기,메신저피싱|voice phishing
스미싱|smishing
단순 변심,변심|change of mind
계약|contract
예약|booking,reservation,booked
거절,거부|refused,refuse,refusal,denied,rejected
미배송,미인도,배송 지연|not delivered,undelivered,never arrived
사기,기망|fraud,scam,scammed
사고 이력,사고차량,사고차|accident history
침수차,침수 차량|flooded car
주행거리|odometer
사망,폐사|death,died,dead
병원,의료사고,의료과실|hospital,clinic,malpractice
진료비,치료비,병원비|medical bill,hospital bill
시술|medical procedure,laser treatment
치아교정,교정치료|orthodontic,orthodontics
한의원,한방|oriental medicine,acupuncture
보험료|insurance premium
임대인,집주인|landlord
소음|noise,noisy
사은품|free gift
액정|phone screen,cracked screen
계정|account
티켓,입장권|ticket
약관|terms and conditions
주유소,혼유|petrol station,gas station
암보험,암 진단,암진단|cancer
`;
