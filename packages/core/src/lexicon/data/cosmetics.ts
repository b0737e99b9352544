export const COSMETICS = `
향수|perfume,eau de toilette,eau de parfum,eau de cologne,cologne,~fragrance,scented body water,body mist
데오드란트,데오도란트|deodorant,antiperspirant,body spray
샴푸|shampoo
드라이 샴푸|dry shampoo<shampoo
린스,컨디셔너,트리트먼트|hair conditioner,~conditioner,hair mask,hair treatment
염색약,염모제|hair dye,hair colour,hair color,hair colouring,hair colourant
탈색약|hair bleach
헤나|henna
헤어스프레이|hairspray,hair spray,hair lacquer
헤어 왁스,헤어젤,헤어 무스|hair gel,hair wax,hair mousse,hair cream,styling gel,hair foam,styling foam
헤어 오일,헤어 에센스,헤어 로션|hair oil,hair serum,hair lotion,hair tonic
파마약|perm lotion,hair relaxer,hair straightening
바디워시,샤워젤,바디클렌저|shower gel,body wash,shower cream,shower milk,shower foam,bath gel
입욕제,거품 목욕제|bath foam,bubble bath,bath bomb,bath cream,bath salts
비누|soap
손세정제,핸드워시|hand soap,liquid soap,hand wash
손소독제|hand sanitizer,hand sanitiser,hand rub,~sanitizer
바디로션,바디크림|body lotion,body cream,body milk,body butter,body mousse,~lotion
바디 오일,베이비 오일|body oil,baby oil,massage oil
핸드크림|hand cream
풋크림|foot cream
수분크림,보습크림,영양크림|face cream,moisturiser,moisturizer,moisturising cream,skin cream,day cream,night cream
미백 크림,미백크림|skin lightening,skin whitening,whitening cream,lightening cream
아이크림,아이젤|eye cream,eye gel,eye contour
세럼,앰플,에센스|face serum,~serum
토너,스킨로션|face tonic,facial toner,~toner
클렌저,클렌징,세안제,메이크업 리무버|cleanser,cleansing milk,face wash,micellar water,make-up remover,cleansing gel
마스크팩|sheet mask,facial mask
각질 제거제,스크럽|body scrub,exfoliant,~scrub,~peeling
선크림,자외선차단제,썬크림,선블록,선스프레이,선스틱,선로션,선밀크|sunscreen,sun cream,sunblock,sun lotion,sun protection,sun spray
태닝 제품|self-tanning,tanning lotion
파운데이션,비비크림|make-up foundation,~foundation,concealer
페이스 파우더|face powder,compact powder
블러셔,볼터치|blusher,~blush
립스틱,립틴트|lipstick,lip gloss,lip liner,lip tint
립밤|lip balm
아이섀도,아이쉐도우|eyeshadow,eye shadow palette
아이라이너|eyeliner,kohl,kajal,eye pencil
마스카라|mascara
속눈썹 접착제,속눈썹 글루|eyelash glue,lash glue,eyelash adhesive
매니큐어,젤네일|nail polish,nail varnish,nail gel,gel polish,nail lacquer,base coat,top coat
인조 손톱|false nails,artificial nails
네일 리무버|nail polish remover
화장품 세트,메이크업 세트|cosmetics set,make-up set,makeup kit,beauty set,make-up kit
페이스 페인트|face paint,body paint
면도 크림,쉐이빙폼|shaving foam,shaving cream,shaving gel
애프터쉐이브|aftershave
제모 크림|hair removal cream,depilatory
베이비 파우더|baby powder,talcum powder,~talc
치약|toothpaste
구강청결제,가글|mouthwash,oral rinse,mouth rinse
치아 미백제|teeth whitening,tooth whitening
여성청결제|intimate wash,feminine wash
`;
