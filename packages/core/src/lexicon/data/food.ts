export const FOOD = `
분유,조제분유,조제유,아기분유,조제식|infant formula,baby formula,infant milk,toddler formula
이유식|baby food,infant cereal,baby cereal
우유|milk
두유|soy milk,soy beverage,almond milk,oat milk,oat beverage
치즈|cheese,cheddar,mozzarella,brie,queso,feta,gouda,camembert,parmesan,ricotta
크림치즈|cream cheese<cheese
요거트,요구르트,발효유|yogurt,yoghurt,yogourt,kefir
버터|butter,ghee
생크림,사워크림|sour cream,whipping cream,heavy cream
아이스크림,빙과|ice cream,gelato,sorbet,frozen dessert,ice pops,popsicle,sherbet
달걀,계란|egg
소고기,쇠고기|beef,steak,veal
돼지고기|pork
닭고기,치킨|chicken
오리고기|duck
칠면조|turkey
양고기|lamb
소시지,소세지|sausage,salami,wiener,pepperoni,chorizo,hot dog
햄|ham,prosciutto,deli meat
베이컨|bacon
육포|jerky
햄버거,패티|burger,patty,hamburger
미트볼|meatball
생선|fish,fillet
연어,훈제연어|salmon<fish
참치|tuna<fish
고등어|mackerel<fish
멸치|anchovy<fish
청어|herring<fish
정어리|sardine<fish
대구살|cod<fish
장어|eel<fish
새우|shrimp,prawn
생굴,굴|oyster
조개,바지락|clam,shellfish
홍합|mussel
가리비|scallop
게살,꽃게|crab,crabmeat
바닷가재,랍스터|lobster
오징어|squid
문어,낙지|octopus
어묵|fish cake,fish ball
젓갈,액젓|fish sauce,salted seafood
조미김,김,미역,해조류|seaweed,kelp,nori
초밥|sushi
김밥|kimbap,gimbap
김치|kimchi
두부|tofu,bean curd
만두|dumpling,gyoza,wonton
라면,컵라면,볶음면|ramen,instant noodles,ramyun
국수,당면|noodles,vermicelli
파스타|pasta,spaghetti,macaroni,mac and cheese,mac & cheese,ravioli,lasagna,penne,tortellini,gnocchi,fettuccine
떡,떡볶이|rice cake,mochi,tteokbokki
쌀,즉석밥|rice
밀가루,부침가루|flour
믹스 가루|baking mix,pancake mix,cake mix
시리얼,씨리얼|cereal,muesli
그래놀라|granola
오트밀,귀리|oatmeal,oats
식빵,빵|bread,baguette,bun,loaf,pita,naan,~roll
베이글|bagel
또띠아,토르티야|tortilla
케이크,케익|cake,cheesecake,cupcake,torte,tiramisu
머핀|muffin
도넛,도너츠|donut,doughnut
파이,타르트|pie,tart
페이스트리,크루아상|pastry,croissant,danish,strudel,scone
와플,팬케이크|waffle,pancake,crepe
반죽,생지|dough,batter
쿠키,비스킷|cookie,biscuit,shortbread,wafer,macaron,biscotti
브라우니|brownie
크래커|cracker
과자,스낵|snack
감자칩|potato chips,crisps,~chips
팝콘|popcorn,caramel corn,kettle corn
프레첼|pretzel
초콜릿,초콜렛,초코|chocolate,truffle,choclate,chocolat,~cocoa
사탕,캔디|candy,lollipop,toffee,fudge,~caramel,licorice,confectionery,brittle
젤리,구미|gummy,gummies,jelly
마시멜로|marshmallow
껌|chewing gum
푸딩|pudding,custard,mousse,parfait
에너지바,단백질바|protein bar,granola bar,energy bar,snack bar,~bar
땅콩버터,피넛버터|peanut butter
견과류 버터|almond butter,nut butter,cashew butter
견과류|nuts,trail mix
땅콩|peanut<nuts
아몬드|almond<nuts
호두|walnut<nuts
캐슈넛|cashew<nuts
피스타치오|pistachio<nuts
피칸|pecan<nuts
헤이즐넛|hazelnut<nuts
마카다미아|macadamia<nuts
잣|pine nut<nuts
참깨|sesame seeds
해바라기씨|sunflower seeds,sunflower kernels
치아씨드|chia
타히니|tahini,tahina,halva
후무스|hummus,hummous,houmous
딥 소스|~dip,guacamole,~spread
살사|salsa,pico de gallo
소스|sauce,gravy,marinade,pesto
간장|soy sauce<sauce
굴소스|oyster sauce<sauce
고추장|gochujang,chili paste,red pepper paste
된장,쌈장|soybean paste,miso
케첩,케찹|ketchup
마요네즈|mayonnaise,aioli
머스터드,겨자|mustard
드레싱|dressing,vinaigrette
식초|vinegar
잼|jam,marmalade,preserves
벌꿀,꿀|honey
메이플 시럽|maple syrup,~syrup
설탕|sugar
소금|salt
향신료,조미료,양념|spice,seasoning,masala
계피,시나몬|cinnamon,cinamon
고춧가루|chili powder,red pepper powder,paprika
후추|black pepper
강황|turmeric
쿠민|cumin
카레|curry
식용유|cooking oil,vegetable oil,canola oil,~oil
올리브유|olive oil
참기름,들기름|sesame oil,perilla oil
샐러드|salad,coleslaw,slaw,spring mix
샌드위치|sandwich,~wrap,~sub,panini,hoagie
부리토,타코|burrito,taco,enchilada,tamale,quesadilla
피자|pizza
수프,스프,육수|soup,broth,chowder,bisque,stew
도시락,밀키트,간편식|ready meal,meal kit,entree,~meal,~bowl
감자튀김|french fries,hash browns
피클,절임|pickle,sauerkraut
올리브|olive
채소,야채|vegetable,veggie
상추,양상추|lettuce,romaine<vegetable
시금치|spinach<vegetable
케일|kale<vegetable
양배추,배추|cabbage<vegetable
브로콜리|broccoli,brocoli<vegetable
콜리플라워|cauliflower,califlower<vegetable
당근|carrot<vegetable
양파|onion<vegetable
대파,쪽파|scallion,green onion<vegetable
마늘|garlic<vegetable
생강|ginger<vegetable
오이|cucumber<vegetable
토마토|tomato<vegetable
고추,피망|bell pepper,jalapeno,~pepper<vegetable
감자|potato<vegetable
고구마|sweet potato<vegetable
호박|squash,zucchini,pumpkin<vegetable
옥수수|corn<vegetable
셀러리|celery<vegetable
아스파라거스|asparagus<vegetable
완두콩|peas<vegetable
콩|beans,lentil,chickpea,edamame
콩나물,숙주,새싹채소|sprouts,microgreens
바질,허브|basil,cilantro,parsley,thyme,herb
버섯|mushroom
팽이버섯|enoki<mushroom
목이버섯|wood ear,black fungus<mushroom
표고버섯|shiitake<mushroom
과일|fruit
사과|apple<fruit
딸기|strawberry<fruit
베리류,블루베리,라즈베리|berries,blueberry,raspberry,rasberry,blackberry,cranberry<fruit
포도|grape<fruit
복숭아|peach,nectarine<fruit
자두|plum<fruit
체리|cherry<fruit
망고|mango<fruit
파인애플|pineapple,pinapple<fruit
멜론|cantaloupe,canteloupe,melon,honeydew<fruit
수박|watermelon<fruit
바나나|banana<fruit
오렌지,감귤|orange,mandarin<fruit
레몬|lemon,lime<fruit
키위|kiwi<fruit
아보카도|avocado<fruit
파파야|papaya<fruit
코코넛|coconut
건과일,건포도|dried fruit,raisin,dried apricot,dried plum
사과 퓌레|applesauce,fruit puree
음료,음료수|beverage,drink
주스,쥬스,과채음료|juice,cider,lemonade,smoothie<beverage
생수,먹는샘물|bottled water,spring water,drinking water,mineral water,purified water<beverage
탄산음료,탄산수|soda,sparkling water,cola<beverage
에너지 음료|energy drink<beverage
커피|coffee,espresso,expresso,latte,cold brew<beverage
녹차,홍차,티백|tea,matcha<beverage
콤부차|kombucha<beverage
맥주|beer
와인|wine
소주,막걸리|soju,makgeolli
영양제,건강기능식품,건강식품,보충제|dietary supplement,supplement
비타민|vitamin,multivitamin<dietary supplement
유산균,프로바이오틱스|probiotic<dietary supplement
오메가3|omega-3,fish oil<dietary supplement
홍삼,인삼|ginseng<dietary supplement
콜라겐|collagen<dietary supplement
단백질 보충제,프로틴|protein powder,whey protein,protein shake,~shake<dietary supplement
다이어트 보조제|weight loss,slimming<dietary supplement
사료,개사료,고양이 사료,강아지 사료,강아지 간식,고양이 간식|pet food,dog food,cat food,dog treats,cat treats
순대|blood sausage
곱창|tripe
닭가슴살|chicken breast<chicken
치킨너겟|nuggets
돈가스,돈까스|pork cutlet,schnitzel
송어|trout<fish
명태,황태|pollock<fish
전복|abalone
캐비아,명란|caviar,roe
누룽지|scorched rice
죽|porridge,congee
퀴노아|quinoa
보리|barley
전분|starch
빵가루|breadcrumbs,croutons
효모,이스트|yeast
프로스팅|frosting,icing,sprinkles
약과,한과|baklava,yakgwa
양갱|sweet bean jelly
호박씨|pumpkin seeds
아마씨|flaxseed
밤|chestnut<nuts
대추|jujube,~dates<fruit
무화과|fig<fruit
살구|apricot<fruit
석류|pomegranate<fruit
곶감|persimmon<fruit
자몽|grapefruit<fruit
부추|chives,leek<vegetable
깻잎|perilla leaves<vegetable
무말랭이,단무지|radish<vegetable
비트|beet<vegetable
가지나물|eggplant,aubergine<vegetable
고사리|bracken<vegetable
루꼴라|arugula<vegetable
죽순|bamboo shoots<vegetable
와사비,고추냉이|wasabi,horseradish
핫소스|hot sauce<sauce
연유|condensed milk
탈지분유,전지분유|milk powder,powdered milk
커피 크리머,프림|creamer
식혜|rice punch
위스키,보드카|whisky,vodka,liqueur,~gin
식용 얼음|ice cubes
모링가|moringa<dietary supplement
루테인|lutein<dietary supplement
마그네슘|magnesium<dietary supplement
철분제|iron supplement<dietary supplement
키슈|quiche
스프링롤,춘권|spring roll,egg roll
팔라펠|falafel
파테|pate,terrine
곤약|konjac
`;
