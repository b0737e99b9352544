export const MEDICINES = `
인공눈물,안약,점안액,점안제|eye drops,artificial tears,ophthalmic solution,lubricant eye,ophthalmic suspension
안연고|eye ointment,ophthalmic ointment
비강 스프레이,코 스프레이|nasal spray,nasal swab
흡입기,흡입제|inhaler,inhalation
감기약|cold medicine,cold and flu,cold & flu,cough syrup,cough drops
진통제,해열제|painkiller,pain reliever,pain relief,fever reducer
소화제,제산제|antacid
변비약|laxative
수면제|sleeping pills,sleep aid
피임약|contraceptive,birth control
혈압약,고혈압약|blood pressure medicine
당뇨약|diabetes medicine
고지혈증약|cholesterol medicine
항생제|antibiotic
항우울제|antidepressant
알레르기약,항히스타민제|antihistamine,allergy relief
백신|vaccine
한약재,한약|herbal medicine
대마 제품|cannabis
생리식염수,식염수,염화나트륨|sodium chloride,saline
포도당 수액,포도당|dextrose
무좀약,항진균제|antifungal
여드름약|acne treatment,benzoyl peroxide
`;

/** Active ingredients. */
export const DRUGS = `
아세트아미노펜,타이레놀|acetaminophen,paracetamol,tylenol<painkiller
이부프로펜|ibuprofen<painkiller
나프록센|naproxen<painkiller
아스피린|aspirin<painkiller
디클로페낙|diclofenac<painkiller
케토롤락|ketorolac<painkiller
트라마돌|tramadol<painkiller
펜타닐|fentanyl<painkiller
모르핀|morphine<painkiller
히드로모르폰|hydromorphone<painkiller
옥시코돈|oxycodone<painkiller
부프레노르핀|buprenorphine
리도카인|lidocaine
부피바카인|bupivacaine
케타민|ketamine
미다졸람|midazolam
프로포폴|propofol
로쿠로늄|rocuronium
석시닐콜린|succinylcholine
페닐레프린|phenylephrine
에피네프린|epinephrine,adrenaline
노르에피네프린|norepinephrine
에페드린|ephedrine
아트로핀|atropine
파파베린|papaverine
헤파린|heparin
와파린|warfarin
클로피도그렐|clopidogrel
로사르탄,로자탄|losartan<blood pressure medicine
발사르탄|valsartan<blood pressure medicine
이르베사르탄|irbesartan<blood pressure medicine
텔미사르탄|telmisartan<blood pressure medicine
암로디핀|amlodipine<blood pressure medicine
메토프롤롤|metoprolol<blood pressure medicine
카르베딜롤|carvedilol<blood pressure medicine
아테놀롤|atenolol<blood pressure medicine
딜티아젬|diltiazem<blood pressure medicine
리시노프릴|lisinopril<blood pressure medicine
퀴나프릴|quinapril<blood pressure medicine
메트포르민,메트포민|metformin,metformine<diabetes medicine
글리메피리드|glimepiride<diabetes medicine
시타글립틴|sitagliptin<diabetes medicine
인슐린|insulin<diabetes medicine
세마글루타이드,위고비,오젬픽|semaglutide,wegovy,ozempic
티르제파타이드,마운자로|tirzepatide,mounjaro
아토르바스타틴|atorvastatin<cholesterol medicine
로수바스타틴|rosuvastatin<cholesterol medicine
심바스타틴|simvastatin<cholesterol medicine
프라바스타틴|pravastatin<cholesterol medicine
아목시실린|amoxicillin<antibiotic
암피실린|ampicillin<antibiotic
반코마이신|vancomycin<antibiotic
세팔렉신|cephalexin<antibiotic
세파졸린|cefazolin<antibiotic
세프트리악손|ceftriaxone<antibiotic
시프로플록사신|ciprofloxacin<antibiotic
목시플록사신|moxifloxacin<antibiotic
클린다마이신|clindamycin<antibiotic
아지트로마이신|azithromycin<antibiotic
리팜피신|rifampin<antibiotic
둘록세틴|duloxetine<antidepressant
설트랄린|sertraline<antidepressant
플루옥세틴|fluoxetine<antidepressant
에스시탈로프람|escitalopram<antidepressant
부프로피온|bupropion<antidepressant
알프라졸람|alprazolam
로라제팜|lorazepam
클로나제팜|clonazepam
클로르프로마진|chlorpromazine
아리피프라졸|aripiprazole
쿠에티아핀|quetiapine
아토목세틴|atomoxetine
메틸페니데이트|methylphenidate
가바펜틴|gabapentin
레비티라세탐|levetiracetam
바레니클린,챔픽스|varenicline,chantix
라니티딘|ranitidine
파모티딘|famotidine
오메프라졸|omeprazole
에스오메프라졸|esomeprazole
판토프라졸|pantoprazole
세티리진|cetirizine<antihistamine
로라타딘|loratadine<antihistamine
펙소페나딘|fexofenadine<antihistamine
디펜히드라민|diphenhydramine<antihistamine
몬테루카스트|montelukast
살부타몰|albuterol,salbutamol
레보티록신,갑상선약|levothyroxine
시나칼세트|cinacalcet
테스토스테론|testosterone
에스트라디올|estradiol
프로게스테론|progesterone
옥시토신|oxytocin
덱사메타손|dexamethasone
프레드니솔론|prednisolone,methylprednisolone
히드로코르티손|hydrocortisone
트리암시놀론|triamcinolone
클로베타솔|clobetasol
실데나필,비아그라|sildenafil,viagra
타다라필,시알리스|tadalafil,cialis
탐스로신|tamsulosin
피나스테리드,탈모약|finasteride
미녹시딜|minoxidil
염화칼륨|potassium chloride
멜라토닌|melatonin
레파글리니드|repaglinide<diabetes medicine
글리피지드|glipizide<diabetes medicine
피오글리타존|pioglitazone<diabetes medicine
다파글리플로진|dapagliflozin<diabetes medicine
올메사르탄|olmesartan<blood pressure medicine
칸데사르탄|candesartan<blood pressure medicine
니페디핀|nifedipine<blood pressure medicine
라베탈롤|labetalol<blood pressure medicine
프로프라놀롤|propranolol<blood pressure medicine
히드랄라진|hydralazine<blood pressure medicine
라미프릴|ramipril<blood pressure medicine
푸로세미드|furosemide
스피로노락톤|spironolactone
아미오다론|amiodarone
다비가트란|dabigatran
리바록사반|rivaroxaban
에제티미브|ezetimibe<cholesterol medicine
페노피브레이트|fenofibrate<cholesterol medicine
클래리트로마이신|clarithromycin<antibiotic
에리트로마이신|erythromycin<antibiotic
독시사이클린|doxycycline<antibiotic
레보플록사신|levofloxacin<antibiotic
세파클러|cefaclor<antibiotic
세푸록심|cefuroxime<antibiotic
메트로니다졸|metronidazole<antibiotic
피페라실린|piperacillin<antibiotic
토브라마이신|tobramycin<antibiotic
아시클로버|acyclovir
오셀타미비르,타미플루|oseltamivir,tamiflu
플루코나졸|fluconazole
노르트립틸린|nortriptyline<antidepressant
아미트리프틸린|amitriptyline<antidepressant
벤라팍신|venlafaxine<antidepressant
파록세틴|paroxetine<antidepressant
부스피론|buspirone
할로페리돌|haloperidol
올란자핀|olanzapine
리스페리돈|risperidone
졸피뎀|zolpidem<sleeping pills
도네페질|donepezil
프레가발린|pregabalin
라모트리진|lamotrigine
카르바마제핀|carbamazepine
로피니롤|ropinirole
리자트립탄|rizatriptan
온단세트론|ondansetron
란소프라졸|lansoprazole
니자티딘|nizatidine
레바미피드|rebamipide
록소프로펜|loxoprofen<painkiller
세레콕시브|celecoxib<painkiller
멜록시캄|meloxicam<painkiller
구아이페네신|guaifenesin
부데소니드|budesonide
플루티카손|fluticasone
베타메타손|betamethasone
타크로리무스|tacrolimus
메토트렉세이트|methotrexate
티몰롤|timolol
라타노프로스트|latanoprost
글리코피롤레이트|glycopyrrolate
네오스티그민|neostigmine
심정지액|cardioplegia
포비돈,빨간약|povidone
클로르헥시딘|chlorhexidine
`;
