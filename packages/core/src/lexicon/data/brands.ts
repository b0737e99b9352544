export const BRANDS = `
삼성|samsung
엘지|lg
애플|apple inc
아이폰,애플 아이폰|iphone,apple iphone
맥북,애플 맥북|macbook,apple macbook
아이패드,애플 아이패드|ipad,apple ipad
에어팟,애플 에어팟|airpods,apple airpods
애플워치|apple watch
갤럭시|galaxy
소니|sony
파나소닉|panasonic
필립스|philips
샤오미|xiaomi
화웨이|huawei
레노버|lenovo
에이수스,아수스|asus
에이서|acer
휴렛팩커드|hewlett-packard
도시바|toshiba
캐논|canon
니콘|nikon
후지필름|fujifilm
닌텐도|nintendo
마이크로소프트|microsoft
구글|google
아마존|amazon
앤커,안커|anker
벨킨|belkin
베이스어스|baseus
로모스|romoss
유그린|ugreen
로지텍|logitech
보스|bose
제이비엘|jbl
가민|garmin
핏빗|fitbit
고프로|gopro
디제이아이|dji
세그웨이,나인봇|segway,ninebot
다이슨|dyson
보쉬|bosch
지멘스|siemens
밀레|miele
일렉트로룩스|electrolux
월풀|whirlpool
하이얼|haier
미디어가전,메이디|midea
다이킨|daikin
르크루제|le creuset
테팔|tefal,t-fal
드롱기|delonghi
브라운가전|braun
네스프레소|nespresso
큐리그|keurig
브레빌|breville
쿠진아트|cuisinart
키친에이드|kitchenaid
바이타믹스|vitamix
닌자|ninja,sharkninja
인스턴트팟|instant pot
코소리|cosori
비쎌,비셀|bissell
아이로봇|irobot
로보락|roborock
쿠쿠|cuckoo
쿠첸|cuchen
코웨이|coway
위닉스|winix
경동나비엔|navien
린나이|rinnai
쓰리엠|3m
블랙앤데커|black & decker
디월트|dewalt
마끼다,마키타|makita
밀워키|milwaukee
료비|ryobi
허스크바나|husqvarna
스틸톱|stihl
존디어|john deere
이케아,아이케아|ikea
코스트코,커클랜드|costco,kirkland
월마트|walmart
까르푸|carrefour
다이소|daiso
무인양품|muji
미니소|miniso
테무|temu
쉬인|shein
알리익스프레스|aliexpress
스탠리|stanley
써모스,서모스|thermos
락앤락|locknlock
예티|yeti
콜맨|coleman
웨버|weber
인텍스|intex
베스트웨이|bestway
데카트론|decathlon
펠로톤|peloton
시마노|shimano
트렉|trek
스페셜라이즈드|specialized
캐논데일|cannondale
자이언트|giant bicycle
브롬톤|brompton
나이키|nike
아디다스|adidas
푸마|puma
뉴발란스|new balance
크록스|crocs
노스페이스|north face
파타고니아|patagonia
컬럼비아|columbia sportswear
자라|zara
유니클로|uniqlo
에이치앤엠|h&m
프라이마크|primark
피셔프라이스,피셔 프라이스|fisher-price
마텔|mattel
해즈브로|hasbro
레고|lego
플레이모빌|playmobil
브이텍|vtech
디즈니|disney
바비|barbie
포켓몬|pokemon
헬로키티|hello kitty
뽀로로|pororo
핑크퐁|pinkfong
멜리사앤더그|melissa & doug
하페|hape
스킵합|skip hop
그라코|graco
치코|chicco
싸이벡스,사이벡스|cybex
브라이텍스,브리택스|britax
맥시코시|maxi-cosi
뉴나|nuna
조이카시트|joie
이븐플로|evenflo
부가부|bugaboo
스토케|stokke
어파베이비|uppababy
베이비젠|babyzen
베이비뵨|babybjorn
에르고베이비|ergobaby
포맘스|4moms
보피|boppy
아벤트|avent
누비|nuby
먼치킨|munchkin
메델라|medela
하기스|huggies
팸퍼스|pampers
애보트|abbott
씨밀락,시밀락|similac
엔파밀|enfamil
압타밀|aptamil
켄다밀|kendamil
힙분유|hipp
거버|gerber
네슬레|nestle
다논|danone
요플레|yoplait
켈로그|kellogg
퀘이커|quaker
제너럴밀스|general mills
크래프트|kraft
하인즈|heinz
캠벨|campbell
허쉬|hershey
페레로,킨더|ferrero,kinder
누텔라|nutella
린트|lindt
고디바|godiva
하리보|haribo
오레오|oreo
프링글스|pringles
프리토레이|frito-lay,doritos
코카콜라|coca-cola
펩시|pepsi
레드불|red bull
스타벅스|starbucks
하겐다즈|haagen-dazs
벤앤제리스|ben & jerry
스키피|skippy
델몬트|del monte
트레이더조|trader joe
홀푸드|whole foods
농심|nongshim
오뚜기|ottogi
삼양|samyang
불닭|buldak
팔도|paldo
풀무원|pulmuone
비비고,제일제당|bibigo,cheiljedang
대상청정원,청정원,~대상|daesang
롯데|lotte
오리온|orion
해태|haitai
빙그레|binggrae
동원|dongwon
샘표|sempio
니베아|nivea
도브|dove
로레알|l'oreal,loreal
가르니에|garnier
메이블린|maybelline
랑콤|lancome
에스티로더|estee lauder
크리니크|clinique
샤넬|chanel
디올|dior
겐조|kenzo
불가리|bvlgari,bulgari
지방시|givenchy
입생로랑,이브생로랑|yves saint laurent
겔랑|guerlain
에르메스|hermes
구찌|gucci
베르사체|versace
캘빈클라인|calvin klein
록시땅|l'occitane
클라랑스|clarins
아벤느|avene
이브로쉐|yves rocher
시세이도|shiseido
뉴트로지나|neutrogena
아비노|aveeno
세타필|cetaphil
세라비|cerave
바이오더마|bioderma
라로슈포제|la roche-posay
비쉬|vichy
바세린|vaseline
존슨앤드존슨,존슨즈|johnson & johnson
바나나보트|banana boat
코퍼톤|coppertone
팬틴|pantene
헤드앤숄더|head & shoulders
슈바르츠코프|schwarzkopf
웰라|wella
레블론|revlon
질레트|gillette
오랄비|oral-b
콜게이트|colgate
센소다인|sensodyne
리스테린|listerine
팜올리브|palmolive
유니레버|unilever
아모레퍼시픽|amorepacific
이니스프리|innisfree
라네즈|laneige
미샤|missha
타이드|tide
다우니|downy
클로락스|clorox
화이자|pfizer
바이엘|bayer
노바티스|novartis
로슈|roche
사노피|sanofi
머크|merck
글락소스미스클라인|glaxosmithkline,gsk
아스트라제네카|astrazeneca
노보노디스크|novo nordisk
테바|teva
산도스|sandoz
박스터|baxter
애드빌|advil
타이레놀|tylenol
위고비|wegovy
오젬픽|ozempic
마운자로|mounjaro
메드트로닉|medtronic
덱스콤|dexcom
레스메드|resmed
오므론|omron
알콘|alcon
바슈롬|bausch
아큐브|acuvue
올림푸스|olympus
스트라이커|stryker
`;
