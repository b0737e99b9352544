export const HAZARDS = `
살모넬라균,살모넬라|salmonella
리스테리아균,리스테리아|listeria,monocytogenes
대장균,대장균군|e. coli,coliform,escherichia
크로노박터균,크로노박터|cronobacter
보툴리누스균|botulinum,botulism
황색포도상구균|staphylococcus
바실러스 세레우스|bacillus cereus,cereulide
녹농균|pseudomonas
버크홀데리아균|burkholderia,cepacia
비브리오균|vibrio
노로바이러스|norovirus
에이형 간염|hepatitis a
기생충|cyclospora,parasite
곰팡이|mold,mould
곰팡이 독소,아플라톡신|aflatoxin,patulin,ochratoxin,mycotoxin
패류 독소|marine biotoxin,shellfish toxin
히스타민|histamine,scombroid
알레르기 성분 미표시,알레르기 유발|undeclared allergen,allergen,undeclared milk,undeclared egg,undeclared soy,undeclared wheat,undeclared peanut,undeclared sesame,undeclared almond,undeclared tree nut,undeclared walnut,undeclared cashew,undeclared pecan,undeclared fish,undeclared sulfite,undeclared sulphite,undeclared mustard,undeclared gluten,undeclared coconut,undeclared hazelnut,~milk,~egg,~soy,~wheat,~peanut,~gluten,~tree nut,~sesame seeds,~mustard,~sulphites,~fish,~crustacean
이물 혼입,이물|foreign material,foreign object,foreign matter,extraneous material,foreign substance,particulate,metal fragments,metal pieces,pieces of metal,pieces of plastic,plastic pieces,glass fragments,pieces of glass
잔류 농약,잔류농약|pesticide residue,ethylene oxide
방사성 물질,방사능,라돈|radioactive,cesium,radon
납 검출,납 기준|lead content,levels of lead,concentration of lead,amount of lead,contains lead,lead poisoning,elevated lead,excess lead,lead paint
카드뮴|cadmium
수은|mercury
비소|arsenic
니켈|nickel
크롬|chromium
프탈레이트,가소제|phthalate,dehp
붕소|boron
폼알데하이드,포름알데히드|formaldehyde<carcinogen
벤젠|benzene<carcinogen
메탄올|methanol
석면|asbestos<carcinogen
벤조피렌|benzopyrene,polycyclic aromatic<carcinogen
비스페놀|bisphenol
염화파라핀|chlorinated paraffins,sccp
과불화화합물|pfas,pfoa
금지 향료 성분,릴리알|bmhca,butylphenyl methylpropional,lilial,butylbenzyl
하이드로퀴논|hydroquinone
보존제 기준 위반,방부제|methylisothiazolinone,methylchloroisothiazolinone
니코틴 과다|nicotine
무균 보증 부족,무균시험|sterility,non-sterile
제조 기준 위반,제조관리기준|cgmp,good manufacturing,gmp
보관 온도 이탈|temperature abuse,temperature excursion
비위생적 취급|insanitary,unsanitary,rodent
교차 오염|cross contamination
무허가 제품,무허가,무등록|unauthorized product,unauthorised device,unapproved,without an approved,unlicensed
미표시 성분|undeclared substance
변질,부패|spoilage
살균 불충분|underprocessed,under-processed,unpasteurized
화재 위험,화재,발화|fire,ignite
인화성|flammability
폭발 위험,폭발|explosion,explode,burst
과열|overheat,overheating
화상 위험,화상|burn,scald
감전 위험,감전|electric shock,shock hazard,electrocution,electrical hazard
질식 위험,질식|choking,choke,aspiration hazard
숨막힘 위험|suffocation,asphyxiation,asphyxia
목 졸림 위험,목졸림|strangulation
끼임 위험,끼임|entrapment,pinch
삼킴 위험,삼킴|ingestion
추락 위험,낙상,추락,넘어짐|fall hazard,~fall
전도 위험|tip-over,tip over
베임 위험,열상,베임|laceration,~cuts
절단 위험|amputation
골절 위험,골절|fracture hazard
익사 위험,익사|drowning
일산화탄소|carbon monoxide
중독 위험|poisoning
어린이 보호 포장 미비|child-resistant,child resistant
시력 손상|damage to sight,eye injury
청력 손상|damage to hearing
머리 부상|head injury
충격 위험|impact hazard,projectile
충돌 위험|crash hazard,collision hazard
가스 누출|gas leak
제동 장치 결함,제동|~brakes,brake failure,braking
조향 장치 결함,조향|~steering,loss of steering
에어백 결함,에어백|~airbag,airbag inflator
좌석·안전띠 결함,안전띠,안전벨트|~seats and restraints
엔진 결함,시동 꺼짐,시동이 꺼,시동꺼짐|~engine,stall
동력 전달 장치 결함,동력 상실|~powertrain,loss of drive
연료 계통 결함,누유,연료 누|~fuel supply,~fuel system,fuel leak
전기 계통 결함,합선,단락|~electrical,short circuit
고전압 장치 결함|~high voltage
현가 장치 결함|~suspension
차체 구조 결함|~structure
등화·계기 결함|~lights and instruments
시야 장치 결함|~visual system,~heater and defroster
타이어·휠 결함|~tires,~wheels
부속 장치 결함|~accessories
소프트웨어 오류,소프트웨어|software
측정 오류|inaccurate test,false positive,false negative
`;
