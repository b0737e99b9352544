export const ELECTRICAL = `
보조배터리,보조밧데리,파워뱅크|power bank,portable charger,portable battery
충전기,직류전원장치,어댑터,아답터|charger,power adaptor,power adapter,power supply,ac adapter,~adaptor,~adapter
무선 충전기|wireless charger<charger
여행용 어댑터,돼지코|travel adaptor,travel adapter
충전 케이블|usb cable,charging cable
멀티탭,연장선|extension cord,extension lead,power strip,power bar,multi-socket
콘센트,플러그|electrical socket,wall outlet,power plug,smart plug,~socket,~plug
전원 코드|power cord,power cable
배터리,밧데리,건전지,~전지|battery,battery pack
단추형 전지,코인 전지,동전 건전지,수은전지|button battery,button batteries,coin battery,button cell<battery
파워스테이션,캠핑 배터리|power station
점프 스타터|jump starter
변압기|transformer,voltage converter
인버터|inverter
차단기|circuit breaker
전기 스위치|light switch,dimmer,~switch
조명,조명기구,등기구,전등|lamp,light fixture,luminaire,ceiling light,led light,~light,floodlight,spotlight,chandelier
전구|light bulb,~bulb
줄조명,트리 전구,체인형 조명|lighting chain,string lights,light string,led strip,fairy lights,christmas lights
수면등,무드등|night light,night lamp
스탠드 조명|table lamp,desk lamp,floor lamp
손전등,랜턴,후레쉬|flashlight,torch,head lamp,lantern
안정기|lamp ballast,led driver
레이저 포인터,레이저용품|laser pointer,~laser
레이저 각인기|laser engraver,laser engraving machine
프로젝터,빔프로젝터|projector
전기장판,전기요,전기매트,전기담요|electric blanket,heated blanket,heated throw,heating blanket,electric mat
전기방석|heated seat cushion,heated cushion
온수매트|water-heated mat
찜질기,전기찜질기|heating pad,heat pad
핫팩,온열팩,손난로|hand warmer,hot pack,heat pack
온수 주머니,물주머니|hot water bottle
난로,히터,온풍기,난방기|heater,space heater,radiator
벽난로|fireplace
보일러|boiler,furnace
온수기|water heater
에어컨,에어콘|air conditioner,heat pump
선풍기,서큘레이터|electric fan,portable fan,ceiling fan,tower fan,~fan
가습기|humidifier
제습기|dehumidifier
공기청정기|air purifier,air cleaner
디퓨저|diffuser
정수기|water purifier,water filter,water dispenser
냉장고,김치냉장고|refrigerator,fridge,freezer
제빙기|ice maker
세탁기|washing machine,~washer
의류 건조기,빨래 건조기|tumble dryer,clothes dryer
식기세척기|dishwasher
청소기,진공청소기|vacuum cleaner,~vacuum
로봇청소기|robot vacuum<vacuum cleaner
스팀 청소기|steam cleaner,steam mop
다리미,스팀다리미|steam iron,clothes iron,garment steamer,~steamer
전자레인지,전자렌지|microwave,microwave oven
오븐|oven
가스레인지,가스렌지,가스버너|gas range,gas stove,gas cooker,camping stove,~stove,~range<stove
인덕션,전기레인지,핫플레이트|cooktop,induction hob,hot plate,electric range,electric stove<stove
조리용 레인지,스토브|stove
에어프라이어,에어후라이어,에어프라이기|air fryer
튀김기|deep fryer,~fryer
밥솥,전기밥솥|rice cooker
압력솥,압력밥솥,압력냄비|pressure cooker
슬로우 쿠커|slow cooker,multicooker
전기포트,전기주전자,커피포트|kettle,electric kettle
커피 머신,커피메이커,에스프레소 머신|coffee maker,coffee machine,espresso machine,coffee pot
토스터,토스트기|toaster
와플 메이커|waffle maker,sandwich maker
믹서기,블렌더|blender,food processor,~mixer
착즙기,원액기|juicer
주방용 전열기구|electric cooking appliance
헤어드라이어,드라이기,드라이어|hair dryer,blow dryer
고데기,매직기|hair straightener,curling iron,hair curler,flat iron
면도기|shaver,razor
이발기,바리깡|hair clipper,hair trimmer
제모기|epilator,wax heater
전동칫솔|electric toothbrush
네일 램프|nail lamp,nail dryer
엘이디 마스크|led mask
안마기,마사지기,안마의자|massager,massage chair,massage gun
족욕기,발욕조|foot spa,foot bath
비데|bidet
체중계|bathroom scale
텔레비전,티비|television,tv
모니터|computer monitor
노트북|laptop,notebook computer
컴퓨터,데스크톱|computer,desktop pc
태블릿|tablet computer,tablet pc
휴대폰,스마트폰,핸드폰,휴대전화|mobile phone,smartphone,cell phone
휴대폰 케이스|phone case
스마트워치|smartwatch,fitness tracker
이어폰,헤드폰,헤드셋|headphones,earphones,earbuds,headset
스피커|speaker,soundbar,subwoofer
라디오|radio
리모컨,리모콘|remote control
카메라|camera
드론|drone
키보드|computer keyboard
마우스|computer mouse
프린터|printer
공유기|wifi router
게임기|game console
도어락|door lock,smart lock
초인종|doorbell
화재 감지기,연기 감지기|smoke detector,smoke alarm,fire alarm
일산화탄소 경보기|carbon monoxide alarm,carbon monoxide detector,co alarm
온도 조절기|thermostat
해충 퇴치기,전기 모기채|insect killer,bug zapper,mosquito killer
전자담배,액상담배|electronic cigarette,e-cigarette,vape,vaping,e-liquid
태양광 패널|solar panel
발전기|generator
펌프|water pump,~pump
수족관 용품|aquarium lamp,aquarium heater,aquarium pump
레인지 후드|range hood,cooker hood
음식물 처리기|garbage disposal,food waste disposer
식품 건조기|food dehydrator
제빵기|bread maker
우유 거품기|milk frother
탄산수 제조기|soda maker
재봉틀|sewing machine
보풀 제거기|lint remover
구강 세정기|water flosser
전기차 충전기|ev charger<charger
무전기|walkie-talkie
마이크|microphone
타이머 콘센트|plug-in timer
사우나|sauna
`;
