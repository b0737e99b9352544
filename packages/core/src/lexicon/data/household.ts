export const HOUSEHOLD = `
가구|furniture
서랍장|dresser,chest of drawers,drawer chest,clothing storage unit<furniture
옷장,장롱|wardrobe,cabinet<furniture
책장,선반|bookcase,shelf,shelving<furniture
침대|bed,bed frame<furniture
이층침대,이단침대,벙커침대|bunk bed,loft bed<bed
소파,쇼파|sofa,couch,recliner<furniture
의자|chair,stool,bench<furniture
식탁,테이블|table<furniture
책상|desk<furniture
매트리스|mattress
베개|pillow
쿠션,방석|cushion
이불,담요,침구|blanket,duvet,bedding,comforter,quilt
커튼|curtain
블라인드,롤스크린|window blinds,roller blind,roller shade,roman shade,~blinds,~shades,window covering
카펫,러그|carpet,rug
바닥재,장판|flooring
벽지|wallpaper
욕실매트|bath mat
식탁보,식탁매트|tablecloth,placemat
거울|mirror
수건|towel
샤워기|shower head
수도꼭지|faucet
변기|toilet
양초,향초,캔들|candle
촛대|candle holder
인센스,향로|incense
라이터,가스라이터|lighter
성냥|matchbox,matchsticks
화로,불멍|fire pit,firepot,ethanol burner
풍등|sky lantern
장식품|decoration,ornament,decorative article
크리스마스 트리|christmas tree
소화기|fire extinguisher
금고|gun safe,biometric safe
사다리|ladder,step stool
프라이팬,후라이팬|frying pan,skillet
냄비|saucepan,cooking pot,cookware
그릇,접시,식기|bowl,plate,tableware,dinnerware
머그컵,유리컵,머그,머그잔|mug,drinking glass,~cup
텀블러,보온병,물병|tumbler,travel mug,water bottle,thermos,flask
밀폐용기,도시락통|food container,lunch box
식칼,칼|knife
도마|cutting board
조리도구,뒤집개|spatula,kitchen utensil,ladle
수저,숟가락,젓가락|cutlery,spoon,chopsticks
빨대|drinking straw
바비큐 그릴,그릴|grill,barbecue
아이스박스,쿨러|cooler,cool box
부탄가스|gas canister,gas cartridge,propane cylinder
세제,세탁세제|detergent,laundry pods
섬유유연제|fabric softener
세정제,청소용 세제|cleaning product,~cleaner,degreaser
표백제,락스|bleach
배수구 세정제|drain cleaner
방향제,탈취제|air freshener,room spray
살충제|insecticide,pesticide,pest control product,insect repellent
쥐약|rodenticide,rat poison
소독제,살균제|disinfectant,biocide
접착제,본드|glue,adhesive,epoxy
페인트|paint,varnish,coating
시너,용제|paint thinner,solvent,paint remover
워셔액|windscreen washing fluid,windshield washer fluid
부동액|antifreeze
연료 용기|fuel container,fuel bottle,gas can
에센셜 오일|essential oil
문신 잉크,타투 잉크|tattoo ink,permanent make-up ink,tattoo pigment
마스크,보건용마스크|face mask,particle filter mask,respirator,~mask
물티슈|wet wipes,baby wipes,~wipes
화장지,휴지|toilet paper
생리대|sanitary pad,menstrual pad,tampon
면봉|cotton swab
칫솔|toothbrush
성인용품|sex toy
반려동물 목줄|dog collar,dog leash
전기톱,체인톱|chainsaw
톱날|saw blade
전동톱,원형톱|circular saw,table saw,miter saw,~saw
전동 드릴|power drill,~drill
그라인더|angle grinder,grinding disc,cutting disc,~grinder
예초기,예초기 날|brush cutter,string trimmer,hedge trimmer
잔디깎이,잔디깎기|lawn mower,~mower
제설기|snow blower,snow thrower
송풍기|leaf blower
고압 세척기|pressure washer
용접기|welding machine,welder
납땜 인두|soldering iron
공기 압축기,콤프레샤|air compressor
자동차 잭|scissor jack,car jack,trolley jack,jack stand
나사,앵커볼트|concrete screw,~screw,~anchor
가정용 승강기|home elevator,residential elevator
보행보조차,보행차,실버카|rollator
지팡이|walking stick,~cane
자전거|bicycle,bike
전기자전거|electric bicycle,e-bike,electric bike<bicycle
세발자전거|tricycle,trike
자전거 포크|bicycle fork
킥보드,씽씽이|kick scooter,~scooter
전동킥보드,전동스쿠터|electric scooter,e-scooter<kick scooter
전동휠,호버보드|hoverboard,self-balancing scooter,electric unicycle
스케이트보드|skateboard
인라인스케이트,롤러스케이트|roller skates,inline skates,~skates
헬멧,안전모|helmet
보호대,보호장구|knee pads,protective pads
구명조끼,구명복|life jacket,lifejacket,buoyancy aid,life vest
물안경,고글|goggles,snorkel mask
잠수 장비|diving regulator,scuba
수영장 배수구 덮개|drain cover
조립식 수영장,풀장|swimming pool,~pool
카약,패들보드|kayak,paddle board
드라이버,전동 드라이버|screwdriver
등반 장비,카라비너|climbing harness,carabiner,climbing rope,~harness
스키|ski,snowboard
러닝머신,런닝머신|treadmill
실내 자전거|exercise bike
덤벨,아령|dumbbell,kettlebell
요가 매트|yoga mat
텐트|tent
야전침대|camping cot,camp bed
침낭|sleeping bag
해먹|hammock
석궁|crossbow
골프채|golf club
낚싯대|fishing rod
옷걸이|clothes hanger
빨래 건조대|drying rack
쓰레기통,휴지통|trash can,waste bin
수납함,리빙박스|storage box,storage bin
신발장|shoe rack<furniture
화장대|dressing table,vanity<furniture
협탁|nightstand,bedside table<furniture
액자|picture frame
벽시계,탁상시계|clock
꽃병,화병|vase
화분|flower pot,planter
조화|artificial flowers
정원 호스|garden hose
창문|window
방충망|window screen
차고 문|garage door
자물쇠|padlock
티브이 거치대,벽걸이 브래킷|wall mount,tv mount
주전자,찻주전자|teapot
채칼|mandoline,grater,peeler
가위|scissors
주방 랩,은박지|cling film,aluminium foil
고무장갑|rubber gloves
수세미|scouring pad
모기향|mosquito coil
제습제|desiccant
번개탄,숯|charcoal briquettes
토치|gas torch,blowtorch
구두약|shoe polish
코팅제,광택제|car polish,sealant
수영장 약품|pool chemicals,chlorine tablets
망치|hammer
도끼|axe,hatchet
타카,네일건|nail gun,nailer
열풍기|heat gun
멀티미터|multimeter,voltage tester
윈치,호이스트|winch,hoist
귀마개|earplugs,ear muffs
보안경|safety glasses,eclipse glasses
눈사태 장비|avalanche transceiver,avalanche airbag
썰매|sled,sledge
농구대|basketball hoop
철봉,풀업바|pull-up bar
운동 밴드|resistance band
훌라후프|hula hoop
배드민턴 라켓|racket
캠핑 매트,에어매트|air mattress,sleeping pad
캣타워|cat tree
반려동물 급식기|pet feeder,pet fountain
가습기 살균제|humidifier disinfectant
`;
