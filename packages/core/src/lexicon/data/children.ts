export const CHILDREN = `
유모차,유아차|stroller,pushchair,pram,baby buggy
카시트,유아용 카시트,어린이 보호장치|child car seat,car seat,child restraint,booster seat,child seat
아기띠,유아용캐리어,힙시트,포대기|baby carrier,infant carrier,child carrier,baby sling,sling carrier
아기 침대,유아용 침대|crib,cot,baby bed
요람,배시넷|bassinet,cradle,bedside sleeper
바운서,흔들침대|baby bouncer,bouncer,infant rocker,~rocker
아기 그네,전동 스윙|baby swing,infant swing
보행기|baby walker,infant walker
점퍼루,쏘서|baby jumper,activity center
유아 식탁의자,하이체어,유아용의자|high chair,hook-on chair
안전문,안전 게이트|baby gate,safety gate
베이비룸,아기 울타리|playpen,play yard,playard
침대 가드,침대 난간|bed rail,bed guard
아기 쿠션,역류방지쿠션|baby lounger,infant lounger,baby nest
수유 쿠션,셀프 수유 쿠션|nursing pillow,self-feeding pillow
아기 수면조끼,속싸개|baby sleeping bag,sleep sack,sleep bag,swaddle
범퍼 가드,침대 범퍼|crib bumper,cot bumper
공갈젖꼭지,쪽쪽이,노리개젖꼭지|pacifier,soother,pacifer
쪽쪽이 클립,노리개젖꼭지 걸이|soother holder,pacifier clip,soother chain,pacifier holder
젖병|baby bottle,feeding bottle
빨대컵|sippy cup,training cup
분유포트,젖병 워머|bottle warmer
젖병 소독기|bottle sterilizer,bottle steriliser
턱받이|bib
기저귀|diaper,nappy,nappies
기저귀 교환대|changing table,changing mat
아기 욕조,목욕의자|baby bath,bath seat,baby tub,infant tub
유아 변기|potty
베이비 모니터,홈캠|baby monitor
러닝타워,유아 발판|toddler tower,learning tower,tower stool
아동복,아동용섬유제품,유아복,유아용섬유제품|children's clothing,kids clothing,babies' clothing,baby clothes,~clothing set,~outfit
바디수트,우주복|bodysuit,romper,onesie
학용품,문구|school supplies,stationery
필통|pencil case
연필,색연필|pencil
크레용,크레파스|crayon
지우개|eraser
사인펜,마커|marker pen,felt-tip pen,~marker,~pen
물감|paint set,watercolour paint
스티커|sticker
책가방,배낭,백팩|backpack,school bag,rucksack
바퀴 운동화,바퀴달린운동화,힐리스|roller shoes,wheeled shoes
`;
