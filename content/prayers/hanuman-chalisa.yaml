category: chalisa
deity: hanuman
language: awa
title:
  hi: श्री हनुमान चालीसा
  roman: Shri Hanuman Chalisa
  en: Hanuman Chalisa
alternativeTitles: [Jai Hanuman Gyan Gun Sagar, जय हनुमान ज्ञान गुन सागर, Shri Guru Charan Saroj Raj, श्रीगुरु चरन सरोज रज]
author:
  hi: गोस्वामी तुलसीदास
  en: Goswami Tulsidas
occasion:
  hi: इसका पाठ प्रतिदिन, विशेषकर मंगलवार, शनिवार और हनुमान जयंती पर किया जाता है।
  en: Recited daily, and especially on Tuesdays, Saturdays and Hanuman Jayanti.
verses:
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      श्रीगुरु चरन सरोज रज
      निज मनु मुकुरु सुधारि।
      बरनउँ रघुबर बिमल जसु
      जो दायकु फल चारि॥
    roman: |
      Shri Guru charan saroj raj
      Nij manu mukuru sudhari
      Baranaun Raghubar bimal jasu
      Jo dayaku phal chari
    en: >-
      Having polished the mirror of my mind with the dust of my Guru's lotus feet, I tell the pure
      glory of Ram, best of the Raghus, which bestows the four fruits of life.
  - hi: |
      बुद्धिहीन तनु जानिके
      सुमिरौं पवन-कुमार।
      बल बुधि बिद्या देहु मोहिं
      हरहु कलेस बिकार॥
    roman: |
      Buddhiheen tanu janike
      Sumiraun Pavan-Kumar
      Bal budhi bidya dehu mohin
      Harahu kales bikar
    en: >-
      Knowing myself to lack understanding, I remember you, Son of the Wind. Give me strength,
      wisdom and learning, and take away my afflictions and faults.
  - heading: { hi: चौपाई, roman: Chaupai, en: Chaupai }
    hi: |
      जय हनुमान ज्ञान गुन सागर।
      जय कपीस तिहुँ लोक उजागर ॥१॥
    roman: |
      Jai Hanuman gyan gun sagar
      Jai Kapis tihun lok ujagar
    en: >-
      Victory to you, Hanuman, ocean of wisdom and virtue. Victory to you, lord of the monkeys, who
      light up the three worlds.
  - hi: |
      राम दूत अतुलित बल धामा।
      अंजनि-पुत्र पवनसुत नामा ॥२॥
    roman: |
      Ram doot atulit bal dhama
      Anjani-putra Pavansut nama
    en: >-
      You are Ram's messenger and the abode of matchless strength, known as Anjani's child and the
      Son of the Wind.
  - hi: |
      महाबीर बिक्रम बजरंगी।
      कुमति निवार सुमति के संगी ॥३॥
    roman: |
      Mahabir bikram Bajrangi
      Kumati nivar sumati ke sangi
    en: >-
      Great and valiant hero, with limbs as strong as the thunderbolt, you drive away evil thoughts
      and are the companion of good ones.
  - hi: |
      कंचन बरन बिराज सुबेसा।
      कानन कुंडल कुंचित केसा ॥४॥
    roman: |
      Kanchan baran biraj subesa
      Kaanan kundal kunchit kesa
    en: >-
      Golden in hue, you shine in fine attire, with rings in your ears and curling hair.
  - hi: |
      हाथ बज्र औ ध्वजा बिराजै।
      काँधे मूँज जनेऊ साजै ॥५॥
    roman: |
      Haath bajra au dhwaja birajai
      Kandhe moonj janeu saajai
    en: >-
      The thunderbolt and the banner shine in your hands, and a sacred thread of munja grass adorns
      your shoulder.
  - hi: |
      संकर सुवन केसरीनंदन।
      तेज प्रताप महा जग बंदन ॥६॥
    roman: |
      Sankar suvan Kesarinandan
      Tej pratap maha jag bandan
    en: >-
      Offspring of Shankar and delight of Kesari, great are your splendour and might, and the whole
      world bows to you.
  - hi: |
      बिद्यावान गुनी अति चातुर।
      राम काज करिबे को आतुर ॥७॥
    roman: |
      Bidyavan guni ati chatur
      Ram kaaj karibe ko aatur
    en: >-
      Learned, virtuous and most skilful, you are always eager to do Ram's work.
  - hi: |
      प्रभु चरित्र सुनिबे को रसिया।
      राम लखन सीता मन बसिया ॥८॥
    roman: |
      Prabhu charitra sunibe ko rasiya
      Ram Lakhan Sita man basiya
    en: >-
      You delight in hearing the Lord's deeds. Ram, Lakshman and Sita dwell in your heart.
  - hi: |
      सूक्ष्म रूप धरि सियहिं दिखावा।
      बिकट रूप धरि लंक जरावा ॥९॥
    roman: |
      Sukshma roop dhari Siyahin dikhava
      Bikat roop dhari Lank jarava
    en: >-
      Taking a tiny form, you showed yourself to Sita. Taking a terrible form, you burned Lanka.
  - hi: |
      भीम रूप धरि असुर सँहारे।
      रामचंद्र के काज सँवारे ॥१०॥
    roman: |
      Bheem roop dhari asur sanhare
      Ramchandra ke kaaj sanvare
    en: >-
      Taking a mighty form, you destroyed the demons and accomplished Ramchandra's work.
  - hi: |
      लाय सजीवन लखन जियाये।
      श्रीरघुबीर हरषि उर लाये ॥११॥
    roman: |
      Laay Sajeevan Lakhan jiyaye
      Shri Raghubir harashi ur laaye
    en: >-
      You brought the life-giving herb and revived Lakshman, and Ram joyfully held you to his heart.
  - hi: |
      रघुपति कीन्ही बहुत बड़ाई।
      तुम मम प्रिय भरतहि सम भाई ॥१२॥
    roman: |
      Raghupati kinhi bahut badaai
      Tum mam priya Bharatahi sam bhai
    en: >-
      The Lord of the Raghus praised you greatly: “You are as dear to me as my brother Bharat.”
  - hi: |
      सहस बदन तुम्हरो जस गावैं।
      अस कहि श्रीपति कंठ लगावैं ॥१३॥
    roman: |
      Sahas badan tumharo jas gaavain
      As kahi Shripati kanth lagavain
    en: >-
      “The thousand-mouthed Shesh sings your glory.” So saying, the Lord of Shri embraces you.
  - hi: |
      सनकादिक ब्रह्मादि मुनीसा।
      नारद सारद सहित अहीसा ॥१४॥
    roman: |
      Sanakadik Brahmadi munisa
      Narad Sarad sahit Ahisa
    en: >-
      Sanak and his brothers, Brahma and the other gods, the great sages, Narad, Saraswati and the
      king of serpents,
  - hi: |
      जम कुबेर दिगपाल जहाँ ते।
      कबि कोबिद कहि सके कहाँ ते ॥१५॥
    roman: |
      Jam Kuber digpal jahan te
      Kabi kobid kahi sake kahan te
    en: >-
      Yama, Kuber and all the guardians of the directions cannot tell your glory. How then could
      poets and scholars?
  - hi: |
      तुम उपकार सुग्रीवहिं कीन्हा।
      राम मिलाय राज पद दीन्हा ॥१६॥
    roman: |
      Tum upkar Sugrivahin kinha
      Ram milay raj pad dinha
    en: >-
      You did Sugriv a great kindness: you brought him to Ram and gave him his throne.
  - hi: |
      तुम्हरो मंत्र बिभीषन माना।
      लंकेस्वर भए सब जग जाना ॥१७॥
    roman: |
      Tumharo mantra Bibhishan mana
      Lankesvar bhaye sab jag jana
    en: >-
      Vibhishan heeded your counsel and became lord of Lanka, as all the world knows.
  - hi: |
      जुग सहस्र जोजन पर भानू।
      लील्यो ताहि मधुर फल जानू ॥१८॥
    roman: |
      Jug sahasra jojan par Bhanu
      Leelyo tahi madhur phal janu
    en: >-
      The sun lay thousands of leagues away, yet you swallowed it, taking it for a sweet fruit.
  - hi: |
      प्रभु मुद्रिका मेलि मुख माहीं।
      जलधि लाँघि गये अचरज नाहीं ॥१९॥
    roman: |
      Prabhu mudrika meli mukh mahin
      Jaladhi langhi gaye achraj nahin
    en: >-
      It is no wonder that, holding the Lord's ring in your mouth, you leapt across the ocean.
  - hi: |
      दुर्गम काज जगत के जेते।
      सुगम अनुग्रह तुम्हरे तेते ॥२०॥
    roman: |
      Durgam kaaj jagat ke jete
      Sugam anugrah tumhare tete
    en: >-
      Every hard task in the world becomes easy by your grace.
  - hi: |
      राम दुआरे तुम रखवारे।
      होत न आज्ञा बिनु पैसारे ॥२१॥
    roman: |
      Ram duare tum rakhvare
      Hot na aagya binu paisare
    en: >-
      You are the guardian at Ram's door. No one enters without your leave.
  - hi: |
      सब सुख लहै तुम्हारी सरना।
      तुम रच्छक काहू को डर ना ॥२२॥
    roman: |
      Sab sukh lahai tumhari sarna
      Tum rachchhak kahu ko dar na
    en: >-
      In your shelter one finds every happiness. With you as protector, there is no one to fear.
  - hi: |
      आपन तेज सम्हारो आपै।
      तीनों लोक हाँक तें काँपै ॥२३॥
    roman: |
      Aapan tej samharo aapai
      Teenon lok haank ten kaanpai
    en: >-
      You alone can contain your own power. The three worlds tremble at your roar.
  - hi: |
      भूत पिसाच निकट नहिं आवै।
      महाबीर जब नाम सुनावै ॥२४॥
    roman: |
      Bhoot pisach nikat nahin aavai
      Mahabir jab naam sunavai
    en: >-
      No ghost or evil spirit comes near when your name, Mahavir, is spoken.
  - hi: |
      नासै रोग हरै सब पीरा।
      जपत निरंतर हनुमत बीरा ॥२५॥
    roman: |
      Nasai rog harai sab peera
      Japat nirantar Hanumat beera
    en: >-
      Disease is destroyed and all pain removed by constantly repeating the name of brave Hanuman.
  - hi: |
      संकट तें हनुमान छुड़ावै।
      मन क्रम बचन ध्यान जो लावै ॥२६॥
    roman: |
      Sankat ten Hanuman chhudavai
      Man kram bachan dhyan jo lavai
    en: >-
      Hanuman frees from trouble those who dwell on him in thought, deed and word.
  - hi: |
      सब पर राम तपस्वी राजा।
      तिन के काज सकल तुम साजा ॥२७॥
    roman: |
      Sab par Ram tapasvi raja
      Tin ke kaaj sakal tum saja
    en: >-
      Ram, the ascetic king, is above all, and it was you who carried out all his tasks.
  - hi: |
      और मनोरथ जो कोइ लावै।
      सोइ अमित जीवन फल पावै ॥२८॥
    roman: |
      Aur manorath jo koi lavai
      Soi amit jeevan phal paavai
    en: >-
      Whoever brings any other wish to you receives the boundless fruit of life.
  - hi: |
      चारों जुग परताप तुम्हारा।
      है परसिद्ध जगत उजियारा ॥२९॥
    roman: |
      Charon jug partap tumhara
      Hai parsiddh jagat ujiyara
    en: >-
      Your glory is renowned through all four ages, and it lights up the world.
  - hi: |
      साधु संत के तुम रखवारे।
      असुर निकंदन राम दुलारे ॥३०॥
    roman: |
      Sadhu sant ke tum rakhvare
      Asur nikandan Ram dulare
    en: >-
      You are the guardian of the good and the holy, the destroyer of demons and the beloved of Ram.
  - hi: |
      अष्ट सिद्धि नौ निधि के दाता।
      अस बर दीन जानकी माता ॥३१॥
    roman: |
      Asht siddhi nau nidhi ke data
      As bar deen Janaki mata
    en: >-
      You are the giver of the eight powers and the nine treasures: such was the boon that Mother
      Janaki gave you.
  - hi: |
      राम रसायन तुम्हरे पासा।
      सदा रहो रघुपति के दासा ॥३२॥
    roman: |
      Ram rasayan tumhare paasa
      Sada raho Raghupati ke dasa
    en: >-
      You hold the elixir of devotion to Ram, and remain for ever the servant of the Lord of the
      Raghus.
  - hi: |
      तुम्हरे भजन राम को पावै।
      जनम जनम के दुख बिसरावै ॥३३॥
    roman: |
      Tumhare bhajan Ram ko paavai
      Janam janam ke dukh bisravai
    en: >-
      By worshipping you one reaches Ram and forgets the sorrows of birth after birth.
  - hi: |
      अंत काल रघुबर पुर जाई।
      जहाँ जन्म हरि-भक्त कहाई ॥३४॥
    roman: |
      Ant kaal Raghubar pur jaai
      Jahan janm Hari-bhakt kahaai
    en: >-
      At life's end one goes to Ram's abode and, wherever born again, is known as a devotee of Hari.
  - hi: |
      और देवता चित्त न धरई।
      हनुमत सेइ सर्ब सुख करई ॥३५॥
    roman: |
      Aur devta chitt na dharai
      Hanumat sei sarb sukh karai
    en: >-
      Even without holding any other deity in mind, one who serves Hanuman gains every happiness.
  - hi: |
      संकट कटै मिटै सब पीरा।
      जो सुमिरै हनुमत बलबीरा ॥३६॥
    roman: |
      Sankat katai mitai sab peera
      Jo sumirai Hanumat balbeera
    en: >-
      Troubles end and all pain passes for one who remembers Hanuman, the mighty hero.
  - hi: |
      जै जै जै हनुमान गोसाईं।
      कृपा करहु गुरु देव की नाईं ॥३७॥
    roman: |
      Jai jai jai Hanuman gosain
      Kripa karahu Guru dev ki naain
    en: >-
      Victory, victory, victory to you, Lord Hanuman. Be gracious to me as my divine Guru is.
  - hi: |
      जो सत बार पाठ कर कोई।
      छूटहि बंदि महा सुख होई ॥३८॥
    roman: |
      Jo sat baar paath kar koi
      Chhootahi bandi maha sukh hoi
    en: >-
      Whoever recites this a hundred times is freed from bondage and finds great joy.
  - hi: |
      जो यह पढ़ै हनुमान चलीसा।
      होय सिद्धि साखी गौरीसा ॥३९॥
    roman: |
      Jo yah padhai Hanuman Chalisa
      Hoy siddhi sakhi Gaurisa
    en: >-
      Whoever reads this Hanuman Chalisa attains fulfilment. Shiva, the Lord of Gauri, is witness.
  - hi: |
      तुलसीदास सदा हरि चेरा।
      कीजै नाथ हृदय महँ डेरा ॥४०॥
    roman: |
      Tulsidas sada Hari chera
      Keejai Nath hriday mahan dera
    en: >-
      Tulsidas is for ever Hari's servant. Lord, make your home in his heart.
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      पवनतनय संकट हरन
      मंगल मूरति रूप।
      राम लखन सीता सहित
      हृदय बसहु सुर भूप॥
    roman: |
      Pavantanay sankat haran
      Mangal moorati roop
      Ram Lakhan Sita sahit
      Hriday basahu sur bhoop
    en: >-
      Son of the Wind, remover of troubles, embodiment of blessing, king among the gods: dwell in my
      heart, together with Ram, Lakshman and Sita.
