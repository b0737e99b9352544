/** Makes and models of cars and motorcycles, and their tyres. */
export const VEHICLE_BRANDS = `
현대,현대자동차|hyundai
기아|kia
제네시스|genesis
쌍용,케이지모빌리티|ssangyong,kg mobility
르노|renault
쉐보레,시보레,한국지엠|chevrolet
제너럴모터스|general motors
벤츠,메르세데스|mercedes,benz
비엠더블유,비엠떠블유|bmw
아우디|audi
폭스바겐,폴크스바겐|volkswagen
포르쉐,포르셰|porsche
볼보|volvo
테슬라|tesla
토요타,도요타|toyota
렉서스|lexus
혼다|honda
닛산|nissan
인피니티|infiniti
마쓰다,마즈다|mazda
스바루|subaru
미쓰비시|mitsubishi
스즈키|suzuki
포드|ford
링컨|lincoln
캐딜락|cadillac
지프|jeep
크라이슬러|chrysler
닷지|dodge
스텔란티스|stellantis
푸조|peugeot
시트로엥|citroen
오펠|opel
피아트|fiat
재규어|jaguar
랜드로버,레인지로버|land rover,range rover
벤틀리|bentley
롤스로이스|rolls-royce
페라리|ferrari
람보르기니|lamborghini
마세라티|maserati
맥라렌|mclaren
애스턴마틴|aston martin
폴스타|polestar
스코다|skoda
비야디|byd
리비안|rivian
스카니아|scania
이베코|iveco
다임러|daimler
야마하|yamaha
가와사키|kawasaki
할리데이비슨|harley-davidson
두카티|ducati
트라이엄프|triumph
피아지오,베스파|piaggio,vespa
폴라리스|polaris
미쉐린,미슐랭|michelin
브리지스톤|bridgestone
콘티넨탈,컨티넨탈|continental
굿이어|goodyear
피렐리|pirelli
한국타이어|hankook
금호타이어|kumho
넥센|nexen
아반떼|elantra,avante
쏘나타,소나타|sonata
그랜저|grandeur
싼타페,산타페|santa fe
투싼|tucson
팰리세이드|palisade
아이오닉|ioniq
코나|kona
카니발|carnival
쏘렌토,소렌토|sorento
스포티지|sportage
셀토스|seltos
니로|niro
스타렉스|starex
스타리아|staria
캐스퍼|casper
벨로스터|veloster
캠리|camry
프리우스|prius
라브4,라브포|rav4
어코드|accord
시빅|civic
익스플로러|explorer
머스탱|mustang
랭글러|wrangler
체로키|cherokee
티구안|tiguan
파사트|passat
카이엔|cayenne
타이칸|taycan
모델3,모델쓰리|model 3
모델와이,모델y|model y
모델에스,모델s|model s
모델엑스,모델x|model x
마이바흐|maybach
에이클래스,a클래스|a-class,a-klasse,~a 200,~a 220,~a 250
씨클래스,c클래스|c-class,c-klasse,~c 200,~c 220,~c 300
이클래스,e클래스|e-class,e-klasse,~e 200,~e 220,~e 250,~e 300,~e 350,~e 400,~e 450
에스클래스,s클래스|s-class,s-klasse,~s 350,~s 400,~s 450,~s 500,~s 560,~s 580
지클래스,g클래스,지바겐|g-class,g-klasse,~g 400,~g 63
일시리즈,1시리즈|1 series,1er,~118i,~118d,~120i
이시리즈,2시리즈|2 series,2er,~218d,~220i
사시리즈,4시리즈|4 series,4er,~420i,~420d
삼시리즈,3시리즈|3 series,3er,~320i,~320d,~330i,~330e
오시리즈,5시리즈|5 series,5er,~520i,~520d,~523d,~530i,~530e
칠시리즈,7시리즈|7 series,7er,~730d,~740i,~740d,~750i
`;
