category: chalisa
deity: durga
language: hi
title:
  hi: श्री दुर्गा चालीसा
  roman: Shri Durga Chalisa
  en: Durga Chalisa
alternativeTitles: [Namo Namo Durge Sukh Karni, नमो नमो दुर्गे सुख करनी]
author:
  hi: देवीदास
  en: Devidas
occasion:
  hi: इसका पाठ नवरात्रि में प्रतिदिन तथा मंगलवार, शुक्रवार और अष्टमी को किया जाता है।
  en: Recited on each day of Navratri, and on Tuesdays, Fridays and Ashtami.
verses:
  - heading: { hi: चौपाई, roman: Chaupai, en: Chaupai }
    hi: |
      नमो नमो दुर्गे सुख करनी।
      नमो नमो दुर्गे दुख हरनी ॥१॥
    roman: |
      Namo namo Durge sukh karni
      Namo namo Durge dukh harni
    en: >-
      I bow and bow again to you, Durga, giver of happiness. I bow and bow again to you, Durga,
      remover of sorrow.
  - hi: |
      निरंकार है ज्योति तुम्हारी।
      तिहूँ लोक फैली उजियारी ॥२॥
    roman: |
      Nirankar hai jyoti tumhari
      Tihun lok phaili ujiyari
    en: >-
      Your light is without form, and its radiance spreads through the three worlds.
  - hi: |
      शशि ललाट मुख महाविशाला।
      नेत्र लाल भृकुटि विकराला ॥३॥
    roman: |
      Shashi lalat mukh mahavishala
      Netra laal bhrikuti vikrala
    en: >-
      The moon is on your forehead and your face is vast. Your eyes are red and your brows are
      fearsome.
  - hi: |
      रूप मातु को अधिक सुहावे।
      दरश करत जन अति सुख पावे ॥४॥
    roman: |
      Roop Matu ko adhik suhave
      Darash karat jan ati sukh paave
    en: >-
      Your form is most lovely, Mother, and those who behold it find great joy.
  - hi: |
      तुम संसार शक्ति लै कीना।
      पालन हेतु अन्न धन दीना ॥५॥
    roman: |
      Tum sansar shakti lai keena
      Palan hetu ann dhan deena
    en: >-
      With your power you made the world, and gave food and wealth to sustain it.
  - hi: |
      अन्नपूर्णा हुई जग पाला।
      तुम ही आदि सुंदरी बाला ॥६॥
    roman: |
      Annapurna hui jag pala
      Tum hi aadi Sundari Bala
    en: >-
      As Annapurna you nourished the world. You are the primal Bala Sundari, the beautiful maiden.
  - hi: |
      प्रलयकाल सब नाशनहारी।
      तुम गौरी शिवशंकर प्यारी ॥७॥
    roman: |
      Pralaykaal sab nashanhari
      Tum Gauri Shivshankar pyari
    en: >-
      At the world's dissolution you destroy all things. You are Gauri, beloved of Shiva Shankar.
  - hi: |
      शिव योगी तुम्हरे गुण गावें।
      ब्रह्मा विष्णु तुम्हें नित ध्यावें ॥८॥
    roman: |
      Shiv yogi tumhare gun gaaven
      Brahma Vishnu tumhein nit dhyaven
    en: >-
      Shiva and the yogis sing your praises. Brahma and Vishnu meditate on you always.
  - hi: |
      रूप सरस्वती को तुम धारा।
      दे सुबुद्धि ऋषि मुनिन उबारा ॥९॥
    roman: |
      Roop Saraswati ko tum dhara
      De subuddhi rishi munin ubara
    en: >-
      You took the form of Saraswati, and saved the seers and sages by giving them wisdom.
  - hi: |
      धर्यो रूप नरसिंह को अंबा।
      परगट भई फाड़कर खंबा ॥१०॥
    roman: |
      Dharyo roop Narsinh ko Amba
      Pargat bhayi phaadkar khamba
    en: >-
      Mother, you took the form of Narasimha and appeared, splitting the pillar.
  - hi: |
      रक्षा करि प्रह्लाद बचायो।
      हिरण्याक्ष को स्वर्ग पठायो ॥११॥
    roman: |
      Raksha kari Prahlad bachayo
      Hiranyaksh ko swarg pathayo
    en: >-
      You protected and saved Prahlad, and sent Hiranyaksha to heaven.
  - hi: |
      लक्ष्मी रूप धरो जग माहीं।
      श्री नारायण अंग समाहीं ॥१२॥
    roman: |
      Lakshmi roop dharo jag mahin
      Shri Narayan ang samahin
    en: >-
      You took the form of Lakshmi in the world, and are one with the body of Shri Narayan.
  - hi: |
      क्षीरसिंधु में करत विलासा।
      दयासिंधु दीजै मन आसा ॥१३॥
    roman: |
      Ksheersindhu mein karat vilasa
      Dayasindhu deejai man aasa
    en: >-
      You take your delight in the ocean of milk. Ocean of mercy, grant my heart's hope.
  - hi: |
      हिंगलाज में तुम्हीं भवानी।
      महिमा अमित न जात बखानी ॥१४॥
    roman: |
      Hinglaj mein tumhin Bhavani
      Mahima amit na jaat bakhani
    en: >-
      It is you who are Bhavani at Hinglaj. Your greatness is boundless and cannot be told.
  - hi: |
      मातंगी अरु धूमावति माता।
      भुवनेश्वरी बगला सुख दाता ॥१५॥
    roman: |
      Matangi aru Dhoomavati Mata
      Bhuvaneshwari Bagla sukh data
    en: >-
      You are Matangi and Mother Dhumavati, Bhuvaneshwari and Bagalamukhi, the giver of happiness.
  - hi: |
      श्री भैरव तारा जग तारिणी।
      छिन्न भाल भव दुख निवारिणी ॥१६॥
    roman: |
      Shri Bhairav Tara jag tarini
      Chhinn Bhaal bhav dukh nivarini
    en: >-
      You are Bhairavi and Tara, saviour of the world, and Chhinnamasta, who ends the sorrows of
      worldly life.
  - hi: |
      केहरि वाहन सोह भवानी।
      लांगुर वीर चलत अगवानी ॥१७॥
    roman: |
      Kehari vahan soh Bhavani
      Langur veer chalat agvani
    en: >-
      You are splendid on your lion mount, Bhavani, and the hero Langur walks before you.
  - hi: |
      कर में खप्पर खड्ग विराजै।
      जाको देख काल डर भाजै ॥१८॥
    roman: |
      Kar mein khappar khadg virajai
      Jako dekh Kaal dar bhajai
    en: >-
      The skull bowl and the sword shine in your hands. Seeing them, Death himself flees in fear.
  - hi: |
      सोहै अस्त्र और त्रिशूला।
      जाते उठत शत्रु हिय शूला ॥१९॥
    roman: |
      Sohai astra aur trishoola
      Jaate uthat shatru hiya shoola
    en: >-
      Your weapons and trident gleam, sending pangs through the enemy's heart.
  - hi: |
      नगरकोट में तुम्हीं विराजत।
      तिहूँ लोक में डंका बाजत ॥२०॥
    roman: |
      Nagarkot mein tumhin virajat
      Tihun lok mein danka baajat
    en: >-
      It is you who are enthroned at Nagarkot, and the drum of your fame sounds through the three
      worlds.
  - hi: |
      शुंभ निशुंभ दानव तुम मारे।
      रक्तबीज शंखन संहारे ॥२१॥
    roman: |
      Shumbh Nishumbh danav tum maare
      Raktabeej shankhan sanhare
    en: >-
      You slew the demons Shumbha and Nishumbha, and destroyed Raktabija in his countless forms.
  - hi: |
      महिषासुर नृप अति अभिमानी।
      जेहि अघ भार मही अकुलानी ॥२२॥
    roman: |
      Mahishasur nrip ati abhimani
      Jehi agh bhaar mahi akulani
    en: >-
      King Mahishasur was full of pride, and the earth was in anguish under the weight of his sins.
  - hi: |
      रूप कराल कालिका धारा।
      सेन सहित तुम तिहि संहारा ॥२३॥
    roman: |
      Roop karal Kalika dhara
      Sen sahit tum tihi sanhara
    en: >-
      You took the terrible form of Kalika and destroyed him together with his army.
  - hi: |
      परी गाढ़ संतन पर जब जब।
      भई सहाय मातु तुम तब तब ॥२४॥
    roman: |
      Pari gaadh santan par jab jab
      Bhayi sahay Matu tum tab tab
    en: >-
      Whenever hardship has fallen on the saints, Mother, you have come to their aid.
  - hi: |
      अमरपुरी अरु बासव लोका।
      तव महिमा सब रहें अशोका ॥२५॥
    roman: |
      Amarpuri aru Basav loka
      Tav mahima sab rahen ashoka
    en: >-
      In the city of the immortals and in Indra's realm, all live free of sorrow through your
      greatness.
  - hi: |
      ज्वाला में है ज्योति तुम्हारी।
      तुम्हें सदा पूजें नर-नारी ॥२६॥
    roman: |
      Jwala mein hai jyoti tumhari
      Tumhein sada poojen nar-nari
    en: >-
      Yours is the flame that burns at Jwala. Men and women worship you always.
  - hi: |
      प्रेम भक्ति से जो यश गावें।
      दुख दारिद्र निकट नहिं आवें ॥२७॥
    roman: |
      Prem bhakti se jo yash gaaven
      Dukh daridra nikat nahin aaven
    en: >-
      Sorrow and poverty do not come near those who sing your glory with love and devotion.
  - hi: |
      ध्यावे तुम्हें जो नर मन लाई।
      जन्म-मरण ताकौ छुटि जाई ॥२८॥
    roman: |
      Dhyave tumhein jo nar man laai
      Janm-maran takau chhuti jaai
    en: >-
      Whoever meditates on you with a devoted mind is freed from birth and death.
  - hi: |
      जोगी सुर मुनि कहत पुकारी।
      योग न हो बिन शक्ति तुम्हारी ॥२९॥
    roman: |
      Jogi sur muni kahat pukari
      Yog na ho bin shakti tumhari
    en: >-
      Yogis, gods and sages proclaim that without your power there can be no yoga.
  - hi: |
      शंकर आचारज तप कीनो।
      काम अरु क्रोध जीति सब लीनो ॥३०॥
    roman: |
      Shankar Acharaj tap keeno
      Kaam aru krodh jeeti sab leeno
    en: >-
      Shankaracharya performed austerities and wholly conquered desire and anger.
  - hi: |
      निशिदिन ध्यान धरो शंकर को।
      काहु काल नहिं सुमिरो तुमको ॥३१॥
    roman: |
      Nishidin dhyan dharo Shankar ko
      Kahu kaal nahin sumiro tumko
    en: >-
      Night and day he meditated on Shankar, but at no time did he remember you.
  - hi: |
      शक्ति रूप का मरम न पायो।
      शक्ति गई तब मन पछितायो ॥३२॥
    roman: |
      Shakti roop ka maram na payo
      Shakti gayi tab man pachhitayo
    en: >-
      He did not grasp the mystery of your form as Shakti. When his strength left him, he repented
      in his heart.
  - hi: |
      शरणागत हुई कीर्ति बखानी।
      जय जय जय जगदंब भवानी ॥३३॥
    roman: |
      Sharanagat hui keerti bakhani
      Jai jai jai Jagdamb Bhavani
    en: >-
      He took refuge in you and sang your glory: “Victory, victory, victory to Bhavani, Mother of
      the world.”
  - hi: |
      भई प्रसन्न आदि जगदंबा।
      दई शक्ति नहिं कीन विलंबा ॥३४॥
    roman: |
      Bhayi prasann aadi Jagdamba
      Dayi shakti nahin keen vilamba
    en: >-
      The primal Mother of the world was pleased, and gave him strength without delay.
  - hi: |
      मोको मातु कष्ट अति घेरो।
      तुम बिन कौन हरै दुख मेरो ॥३५॥
    roman: |
      Moko Matu kasht ati ghero
      Tum bin kaun harai dukh mero
    en: >-
      Mother, great suffering surrounds me. Who but you can take away my sorrow?
  - hi: |
      आशा तृष्णा निपट सतावें।
      मोह मदादिक सब बिनशावें ॥३६॥
    roman: |
      Aasha trishna nipat sataven
      Moh madadik sab binshaven
    en: >-
      Longing and craving torment me sorely. Delusion, pride and their like bring all to ruin.
  - hi: |
      शत्रु नाश कीजै महारानी।
      सुमिरौं इकचित तुम्हें भवानी ॥३७॥
    roman: |
      Shatru naash keejai Maharani
      Sumiraun ikchit tumhein Bhavani
    en: >-
      Destroy these enemies, great Queen, so that I may remember you, Bhavani, with an undivided
      mind.
  - hi: |
      करो कृपा हे मातु दयाला।
      ऋद्धि-सिद्धि दै करहु निहाला ॥३८॥
    roman: |
      Karo kripa he Matu dayala
      Riddhi-siddhi dai karahu nihala
    en: >-
      Be gracious, merciful Mother. Gladden me with the gifts of prosperity and attainment.
  - hi: |
      जब लगि जिऊँ दया फल पाऊँ।
      तुम्हरो यश मैं सदा सुनाऊँ ॥३९॥
    roman: |
      Jab lagi jiun daya phal paaun
      Tumharo yash main sada sunaaun
    en: >-
      As long as I live, may I receive the fruit of your mercy and always tell of your glory.
  - hi: |
      दुर्गा चालीसा जो कोई गावै।
      सब सुख भोग परमपद पावै ॥४०॥
    roman: |
      Durga Chalisa jo koi gaavai
      Sab sukh bhog parampad paavai
    en: >-
      Whoever sings the Durga Chalisa enjoys every happiness and attains the highest state.
  - hi: |
      देवीदास शरण निज जानी।
      करहु कृपा जगदंब भवानी ॥४१॥
    roman: |
      Devidas sharan nij jaani
      Karahu kripa Jagdamb Bhavani
    en: >-
      Knowing that Devidas has taken refuge in you, be gracious to him, Bhavani, Mother of the
      world.
