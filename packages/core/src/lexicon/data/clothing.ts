export const CLOTHING = `
후드티|hoodie,hooded sweatshirt,hooded top
맨투맨|sweatshirt
스웨터,니트|sweater,cardigan,pullover
티셔츠|t-shirt,~top
셔츠,블라우스|shirt,blouse
재킷,자켓,점퍼,잠바|jacket,anorak,parka
코트,외투|coat,~outerwear
패딩,다운점퍼|down jacket,puffer jacket
원피스|dress
치마,스커트|skirt
바지,팬츠|trousers,pants,sweatpants,jeans,shorts,leggings
운동복,트레이닝복|tracksuit,sportswear,sports outfit
잠옷,파자마,내복|pajamas,pyjamas,sleepwear,nightgown,loungewear
목욕 가운|bathrobe,robe
속옷,내의,팬티|underwear,bra
수영복,래시가드|swimsuit,bikini,swimwear
우비,우의,비옷,레인코트|raincoat
양말,덧신|socks,tights
모자|hat,beanie,~cap
목도리,스카프|scarf
장갑|gloves,mittens
벨트,허리띠|belt
한복|hanbok
신발|shoes,footwear
운동화,스니커즈|sneakers,trainers<shoes
샌들|sandals,flip flops<shoes
슬리퍼,실내화|slippers,clogs<shoes
부츠,장화|boots<shoes
안전화|safety shoes,safety boots,work boots<shoes
가방|~bag,handbag,shoulder bag
파우치|cosmetic bag,toiletry bag
지갑|wallet,purse
여행가방,캐리어 가방|suitcase,luggage
우산,양산|umbrella,parasol
안경테,안경|spectacle frames,eyeglasses,~glasses
선글라스,선그라스|sunglasses
장신구,액세서리,악세사리,주얼리|jewellery,jewelry
목걸이|necklace,pendant<jewellery
귀걸이,귀고리|earrings,ear studs<jewellery
팔찌,발찌|bracelet,anklet,bangle<jewellery
반지|finger ring,~ring<jewellery
브로치|brooch<jewellery
머리핀,머리띠,머리끈|hairpin,hair clip,headband,hair band
손목시계|wristwatch,~watch
가죽제품|leather goods
안전조끼,반사조끼|safety vest,high-visibility vest,reflective vest
발열조끼|heated vest,heated jacket
쌍꺼풀 테이프,쌍꺼풀용 테이프|eyelid tape
가발|wig
`;
