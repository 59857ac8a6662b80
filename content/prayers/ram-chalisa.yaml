category: chalisa
deity: ram
language: hi
title:
  hi: श्री राम चालीसा
  roman: Shri Ram Chalisa
  en: Ram Chalisa
alternativeTitles: [Shri Raghubir Bhakt Hitkari, श्री रघुबीर भक्त हितकारी, Rama Chalisa]
author:
  hi: हरिदास
  en: Haridas
occasion:
  hi: इसका पाठ राम नवमी, विजयादशमी और श्री राम की नित्य पूजा में किया जाता है।
  en: Recited on Ram Navami and Vijayadashami, and in the daily worship of Ram.
verses:
  - heading: { hi: चौपाई, roman: Chaupai, en: Chaupai }
    hi: |
      श्री रघुबीर भक्त हितकारी।
      सुनि लीजै प्रभु अरज हमारी ॥१॥
    roman: |
      Shri Raghubir bhakt hitkari
      Suni leejai Prabhu araj hamari
    en: >-
      Hero of the Raghus, friend of your devotees, hear my plea, Lord.
  - hi: |
      निशि दिन ध्यान धरै जो कोई।
      ता सम भक्त और नहिं होई ॥२॥
    roman: |
      Nishi din dhyan dharai jo koi
      Ta sam bhakt aur nahin hoi
    en: >-
      No devotee equals one who meditates on you night and day.
  - hi: |
      ध्यान धरें शिवजी मन माहीं।
      ब्रह्मा इंद्र पार नहिं पाहीं ॥३॥
    roman: |
      Dhyan dharen Shivji man mahin
      Brahma Indra paar nahin pahin
    en: >-
      Shiva meditates on you in his heart. Brahma and Indra cannot find your limit.
  - hi: |
      दूत तुम्हार वीर हनुमाना।
      जासु प्रभाव तिहूँ पुर जाना ॥४॥
    roman: |
      Doot tumhar veer Hanumana
      Jasu prabhav tihun pur jana
    en: >-
      Your messenger is brave Hanuman, whose might is known in all three worlds.
  - hi: |
      जय जय जय रघुनाथ कृपाला।
      सदा करो संतन प्रतिपाला ॥५॥
    roman: |
      Jai jai jai Raghunath kripala
      Sada karo santan pratipala
    en: >-
      Victory, victory, victory to you, gracious Lord of the Raghus. You always watch over the
      saints.
  - hi: |
      तुव भुजदंड प्रचंड कृपाला।
      रावण मारि सुरन प्रतिपाला ॥६॥
    roman: |
      Tuv bhujdand prachand kripala
      Ravan maari suran pratipala
    en: >-
      Mighty are your arms, gracious one. You slew Ravan and protected the gods.
  - hi: |
      तुम अनाथ के नाथ गोसाईं।
      दीनन के हो सदा सहाई ॥७॥
    roman: |
      Tum anath ke nath gosain
      Deenan ke ho sada sahaai
    en: >-
      Master, you are the protector of the unprotected, and always the helper of the lowly.
  - hi: |
      ब्रह्मादिक तव पार न पावैं।
      सदा ईश तुम्हरो यश गावैं ॥८॥
    roman: |
      Brahmadik tav paar na paavain
      Sada Ish tumharo yash gaavain
    en: >-
      Brahma and the other gods cannot fathom you. Shiva always sings your glory.
  - hi: |
      चारिउ वेद भरत हैं साखी।
      तुम भक्तन की लज्जा राखी ॥९॥
    roman: |
      Chariu Ved bharat hain sakhi
      Tum bhaktan ki lajja raakhi
    en: >-
      All four Vedas bear witness that you have upheld the honour of your devotees.
  - hi: |
      गुण गावत शारद मन माहीं।
      सुरपति ताको पार न पाहीं ॥१०॥
    roman: |
      Gun gaavat Sharad man mahin
      Surpati tako paar na pahin
    en: >-
      Saraswati sings your virtues in her heart, and the lord of the gods cannot find their end.
  - hi: |
      नाम तुम्हार लेत जो कोई।
      ता सम धन्य और नहिं होई ॥११॥
    roman: |
      Naam tumhar let jo koi
      Ta sam dhanya aur nahin hoi
    en: >-
      No one is as blessed as one who speaks your name.
  - hi: |
      राम नाम है अपरंपारा।
      चारिहु वेदन जाहि पुकारा ॥१२॥
    roman: |
      Ram naam hai aparampara
      Charihu Vedan jahi pukara
    en: >-
      The name of Ram is without limit, as all four Vedas have proclaimed.
  - hi: |
      गणपति नाम तुम्हारो लीन्हो।
      तिनको प्रथम पूज्य तुम कीन्हो ॥१३॥
    roman: |
      Ganpati naam tumharo linho
      Tinko pratham poojya tum kinho
    en: >-
      Ganpati spoke your name, and you made him the first to be worshipped.
  - hi: |
      शेष रटत नित नाम तुम्हारा।
      महि को भार शीश पर धारा ॥१४॥
    roman: |
      Shesh ratat nit naam tumhara
      Mahi ko bhaar sheesh par dhara
    en: >-
      Shesh repeats your name without ceasing as he bears the weight of the earth on his head.
  - hi: |
      फूल समान रहत सो भारा।
      पावत कोउ न तुम्हरो पारा ॥१५॥
    roman: |
      Phool samaan rahat so bhara
      Paavat kou na tumharo para
    en: >-
      That burden is as light to him as a flower. No one can find your limit.
  - hi: |
      भरत नाम तुम्हरो उर धारो।
      तासों कबहुँ न रण में हारो ॥१६॥
    roman: |
      Bharat naam tumharo ur dharo
      Tason kabahun na ran mein haro
    en: >-
      Bharat held your name in his heart, and so was never defeated in battle.
  - hi: |
      नाम शत्रुहन हृदय प्रकाशा।
      सुमिरत होत शत्रु कर नाशा ॥१७॥
    roman: |
      Naam Shatruhan hriday prakasha
      Sumirat hot shatru kar nasha
    en: >-
      Your name shines in Shatrughna's heart. When he is remembered, enemies are destroyed.
  - hi: |
      लखन तुम्हारे आज्ञाकारी।
      सदा करत संतन रखवारी ॥१८॥
    roman: |
      Lakhan tumhare aagyakari
      Sada karat santan rakhvari
    en: >-
      Lakshman is obedient to you and always guards the saints.
  - hi: |
      ताते रण जीते नहिं कोई।
      युद्ध जुरे यमहूँ किन होई ॥१९॥
    roman: |
      Taate ran jeete nahin koi
      Yuddh jure Yamahun kin hoi
    en: >-
      No one can defeat him in battle, though it be Yama himself who joins the fight.
  - hi: |
      महालक्ष्मी धर अवतारा।
      सब विधि करत पाप को छारा ॥२०॥
    roman: |
      Mahalakshmi dhar avtara
      Sab vidhi karat paap ko chhara
    en: >-
      Mahalakshmi came down to earth, and in every way she burns sin to ashes.
  - hi: |
      सीता राम पुनीता गायो।
      भुवनेश्वरी प्रभाव दिखायो ॥२१॥
    roman: |
      Sita Ram punita gaayo
      Bhuvaneshwari prabhav dikhayo
    en: >-
      She is sung of as Ram's pure Sita, and she showed her power as Queen of the universe.
  - hi: |
      घट सों प्रकट भई सो आई।
      जाको देखत चंद्र लजाई ॥२२॥
    roman: |
      Ghat son prakat bhayi so aai
      Jako dekhat chandra lajaai
    en: >-
      She came forth from an earthen pot, and at the sight of her the moon is put to shame.
  - hi: |
      सो तुम्हरे नित पाँव पलोटत।
      नवो निद्धि चरणन में लोटत ॥२३॥
    roman: |
      So tumhare nit paanv palotat
      Navo niddhi charanan mein lotat
    en: >-
      She always tends your feet, and the nine treasures lie prostrate before them.
  - hi: |
      सिद्धि अठारह मंगलकारी।
      सो तुम पर जावै बलिहारी ॥२४॥
    roman: |
      Siddhi atharah mangalkari
      So tum par javai balihari
    en: >-
      The eighteen blessed powers offer themselves up to you.
  - hi: |
      औरहु जो अनेक प्रभुताई।
      सो सीतापति तुमहिं बनाई ॥२५॥
    roman: |
      Aurahu jo anek prabhutaai
      So Sitapati tumahin banaai
    en: >-
      Whatever other glories there may be, it is you who made them, Lord of Sita.
  - hi: |
      इच्छा ते कोटिन संसारा।
      रचत न लागत पल की बारा ॥२६॥
    roman: |
      Ichchha te kotin sansara
      Rachat na laagat pal ki bara
    en: >-
      By your will you create millions of worlds without a moment's delay.
  - hi: |
      जो तुम्हरे चरणन चित लावै।
      ताकी मुक्ति अवसि हो जावै ॥२७॥
    roman: |
      Jo tumhare charanan chit lavai
      Taki mukti avasi ho javai
    en: >-
      Whoever fixes the mind on your feet is sure to be liberated.
  - hi: |
      सुनहु राम तुम तात हमारे।
      तुमहिं भरत कुल पूज्य प्रचारे ॥२८॥
    roman: |
      Sunahu Ram tum taat hamare
      Tumahin Bharat kul poojya prachare
    en: >-
      Hear me, Ram: you are our father. It is you who are proclaimed worthy of worship in Bharat's
      line.
  - hi: |
      तुमहिं देव कुल देव हमारे।
      तुम गुरु देव प्राण के प्यारे ॥२९॥
    roman: |
      Tumahin dev kul dev hamare
      Tum Guru dev pran ke pyare
    en: >-
      You alone are our God and the deity of our family. You are our divine Guru, dear as life
      itself.
  - hi: |
      जो कुछ हो सो तुमहीं राजा।
      जय जय जय प्रभु राखो लाजा ॥३०॥
    roman: |
      Jo kuchh ho so tumahin raja
      Jai jai jai Prabhu rakho laja
    en: >-
      Whatever there is, you alone are its king. Victory, victory, victory to you, Lord; uphold my
      honour.
  - hi: |
      राम आत्मा पोषण हारे।
      जय जय जय दशरथ के प्यारे ॥३१॥
    roman: |
      Ram aatma poshan haare
      Jai jai jai Dashrath ke pyare
    en: >-
      Ram, nourisher of the soul, victory, victory, victory to you, beloved of Dashrath.
  - hi: |
      जय जय जय प्रभु ज्योति स्वरूपा।
      निर्गुण ब्रह्म अखंड अनूपा ॥३२॥
    roman: |
      Jai jai jai Prabhu jyoti swaroopa
      Nirgun Brahm akhand anoopa
    en: >-
      Victory, victory, victory to you, Lord, whose form is light: the Absolute, without attributes,
      undivided and beyond compare.
  - hi: |
      सत्य सत्य जय सत्यव्रत स्वामी।
      सत्य सनातन अंतर्यामी ॥३३॥
    roman: |
      Satya satya jai satyavrat swami
      Satya sanatan antaryami
    en: >-
      You are truth, very truth. Victory to you, Master, true to your vows, the eternal truth that
      dwells in every heart.
  - hi: |
      सत्य भजन तुम्हरो जो गावै।
      सो निश्चय चारों फल पावै ॥३४॥
    roman: |
      Satya bhajan tumharo jo gaavai
      So nishchay charon phal paavai
    en: >-
      Whoever sings your praise in truth surely gains all four fruits of life.
  - hi: |
      सत्य शपथ गौरीपति कीन्हीं।
      तुमने भक्तहिं सब सिधि दीन्हीं ॥३५॥
    roman: |
      Satya shapath Gauripati kinhin
      Tumne bhaktahin sab sidhi dinhin
    en: >-
      The Lord of Gauri has sworn a true oath that you have given your devotees every attainment.
  - hi: |
      ज्ञान हृदय दो ज्ञान स्वरूपा।
      नमो नमो जय जगपति भूपा ॥३६॥
    roman: |
      Gyan hriday do gyan swaroopa
      Namo namo jai jagpati bhoopa
    en: >-
      You who are knowledge itself, put knowledge in my heart. I bow and bow again; victory to you,
      King and Lord of the world.
  - hi: |
      धन्य धन्य तुम धन्य प्रतापा।
      नाम तुम्हार हरत संतापा ॥३७॥
    roman: |
      Dhanya dhanya tum dhanya pratapa
      Naam tumhar harat santapa
    en: >-
      Blessed, blessed are you, and blessed is your majesty. Your name takes away anguish.
  - hi: |
      सत्य शुद्ध देवन मुख गाया।
      बजी दुंदुभी शंख बजाया ॥३८॥
    roman: |
      Satya shuddh devan mukh gaya
      Baji dundubhi shankh bajaya
    en: >-
      The gods sang of you as true and pure, while the kettledrums sounded and conches were blown.
  - hi: |
      सत्य सत्य तुम सत्य सनातन।
      तुमहीं हो हमरे तन मन धन ॥३९॥
    roman: |
      Satya satya tum satya sanatan
      Tumahin ho hamre tan man dhan
    en: >-
      You are truth, very truth, the truth eternal. You alone are our body, mind and wealth.
  - hi: |
      याको पाठ करे जो कोई।
      ज्ञान प्रकट ताके उर होई ॥४०॥
    roman: |
      Yako paath kare jo koi
      Gyan prakat taake ur hoi
    en: >-
      Knowledge dawns in the heart of whoever recites this.
  - hi: |
      आवागमन मिटै तिहि केरा।
      सत्य वचन माने शिव मेरा ॥४१॥
    roman: |
      Aavagaman mitai tihi kera
      Satya vachan maane Shiv mera
    en: >-
      For such a one the round of birth and death comes to an end. Shiva holds these words of mine
      to be true.
  - hi: |
      और आस मन में जो होई।
      मनवांछित फल पावे सोई ॥४२॥
    roman: |
      Aur aas man mein jo hoi
      Manvanchhit phal paave soi
    en: >-
      Whatever other hope is in the heart, that person receives the fruit desired.
  - hi: |
      तीनहुँ काल ध्यान जो ल्यावै।
      तुलसी दल अरु फूल चढ़ावै ॥४३॥
    roman: |
      Teenahun kaal dhyan jo lyavai
      Tulsi dal aru phool chadhavai
    en: >-
      Whoever meditates on you morning, noon and evening, offers tulsi leaves and flowers,
  - hi: |
      साग पत्र सो भोग लगावै।
      सो नर सकल सिद्धता पावै ॥४४॥
    roman: |
      Saag patra so bhog lagavai
      So nar sakal siddhata paavai
    en: >-
      and sets even simple greens before you as food, attains every perfection.
  - hi: |
      अंत समय रघुबर पुर जाई।
      जहाँ जन्म हरि भक्त कहाई ॥४५॥
    roman: |
      Ant samay Raghubar pur jaai
      Jahan janm Hari bhakt kahaai
    en: >-
      At life's end that person goes to Ram's abode and, wherever born again, is known as a devotee
      of Hari.
  - hi: |
      श्री हरिदास कहै अरु गावै।
      सो बैकुंठ धाम को पावै ॥४६॥
    roman: |
      Shri Haridas kahai aru gaavai
      So Baikunth dhaam ko paavai
    en: >-
      So Haridas says and sings: such a one attains the abode of Vaikuntha.
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      सात दिवस जो नेम कर
      पाठ करे चित लाय।
      हरिदास हरि कृपा से
      अवसि भक्ति को पाय॥
    roman: |
      Saat divas jo nem kar
      Paath kare chit laay
      Haridas Hari kripa se
      Avasi bhakti ko paay
    en: >-
      Whoever recites this attentively for seven days without fail, says Haridas, will surely attain
      devotion by Hari's grace.
  - hi: |
      राम चालीसा जो पढ़े
      राम चरण चित लाय।
      जो इच्छा मन में करै
      सकल सिद्ध हो जाय॥
    roman: |
      Ram Chalisa jo padhe
      Ram charan chit laay
      Jo ichchha man mein karai
      Sakal siddh ho jaay
    en: >-
      For whoever reads the Ram Chalisa with the mind fixed on Ram's feet, every wish of the heart
      is fulfilled.
