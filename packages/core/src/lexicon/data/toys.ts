export const TOYS = `
장난감,완구,토이|toy,~playset,~play set,~game
슬라임,액체괴물,액괴|slime,~putty<toy
인형|doll<toy
봉제 인형,봉제완구,솜인형|soft toy,plush toy,stuffed animal,stuffed toy,teddy bear,~plush<toy
자석 완구,자석 장난감,자석블록,자석놀이|magnetic toy,magnet toy,magnetic blocks,magnetic tiles,magnetic building,magnetic game<toy
자석,구슬자석,자석구슬|magnet,magnetic balls<toy
수정토,워터비즈,개구리알|water beads,expandable beads,gel beads<toy
딸랑이|rattle<toy
치발기,치아발육기|teether,teething toy,teething ring,teething necklace<toy
목욕 장난감,목욕완구,물놀이 장난감|bath toy<toy
장난감 총,비비탄총,발사체 완구|toy gun,toy pistol,toy crossbow,dart gun,blaster<toy
물총|water gun,water pistol<toy
장난감 자동차,미니카|toy car,toy truck,toy vehicle<toy
장난감 기차|toy train<toy
승용완구,전동차,붕붕카|ride-on toy,ride-on car<toy
블록 완구,블록,블럭|building blocks,toy blocks,construction set<toy
퍼즐|puzzle,jigsaw<toy
풍선|balloon,ballon<toy
비눗방울,버블건|soap bubbles,bubble gun,bubble wand<toy
점토,클레이,찰흙|modelling clay,modeling clay,play dough<toy
핑거페인트|finger paint<toy
스퀴시,말랑이|squeeze toy,squeezable toy,squishy,puffer toy,stress ball<toy
피젯 토이,팝잇|fidget toy,fidget spinner,pop it<toy
악기 장난감,멜로디 완구|musical toy,toy trumpet,xylophone,toy guitar<toy
장난감 전화기|toy telephone,toy phone<toy
원목 장난감,목재완구|wooden toy<toy
끌기 장난감|pull-along toy,pull toy<toy
모래놀이|play sand,sand toy,sand activity toy,kinetic sand<toy
분장 의상,코스튬,할로윈 의상,가면|costume,fancy dress<toy
소꿉놀이,역할놀이|play kitchen,toy kitchen,pretend play<toy
장난감 공,탱탱볼|toy ball,plastic ball,bouncy ball,inflatable ball<toy
보드게임|board game<toy
헝겊책,사운드북|baby book,cloth book,sound book<toy
모빌|crib mobile,cot mobile<toy
피규어|figurine,action figure<toy
요요|yo-yo<toy
연날리기|kite<toy
야광봉|glow stick,light stick<toy
무선조종 장난감,알씨카|remote control car,radio-controlled car<toy
놀이 텐트|play tent,toy tent<toy
그네|swing,swing set<toy
미끄럼틀|playground slide,toddler slide<toy
놀이방 매트,놀이매트,퍼즐매트,바닥매트|play mat,puzzle mat,foam mat<toy
트램펄린,트램폴린,방방이|trampoline<toy
줄넘기|jump rope,skipping rope,jumping rope<toy
물놀이 튜브,물놀이기구,보행기 튜브|swim ring,swim seat,pool float,swim float,neck float,armbands<toy
열쇠고리,키링|key ring,keychain<toy
폭죽,불꽃놀이|firework,firecracker,sparkler,flash banger,pyrotechnic article<toy
`;
