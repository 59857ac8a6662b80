category: aarti
deity: ganesh
language: hi
title:
  hi: शेंदुर लाल चढ़ायो
  roman: Shendur Lal Chadhayo
  en: Shendur Lal Chadhayo
alternativeTitles:
  [Sindoor Lal Chadhayo, Jai Jai Shri Ganraj, Ganpati Aarti, सिंदूर लाल चढ़ायो, जय जय श्री गणराज, गणपति आरती]
author:
  hi: गोसावीनंदन
  en: Gosavinandan
occasion:
  hi: गणेशोत्सव और चतुर्थी की पूजा में, विशेषकर महाराष्ट्र में गाई जाती है।
  en: Sung during Ganeshotsav and in Chaturthi worship, above all in Maharashtra.
verses:
  - hi: |
      शेंदुर लाल चढ़ायो अच्छा गजमुख को।
      दोंदिल लाल बिराजे सुत गौरी-हर को।
      हाथ लिए गुड़-लड्डू साँईं सुरवर को।
      महिमा कहे न जाय लागत हूँ पद को ॥१॥
    roman: |
      Shendur laal chadhayo achchha Gajmukh ko
      Dondil laal biraje sut Gauri-Har ko
      Haath liye gud-laddu saain survar ko
      Mahima kahe na jaay laagat hoon pad ko
    en: >-
      Fine red vermilion is offered to the elephant-faced Lord. Round-bellied and red, the son
      of Gauri and Har sits in splendour. The master of the great gods holds a jaggery laddu in
      his hand. His glory cannot be told; I fall at his feet.
  - hi: |
      जय जय श्री गणराज विद्या सुखदाता।
      धन्य तुम्हारो दर्शन मेरा मन रमता॥
    roman: |
      Jai jai Shri Ganraj vidya sukhdata
      Dhanya tumharo darshan mera man ramta
    en: >-
      Glory, glory to Shri Ganraj, giver of learning and joy. Blessed is the sight of you; my
      heart delights in it.
  - hi: |
      अष्टौ सिद्धी दासी संकट को बैरी।
      विघ्नविनाशन मंगल मूरत अधिकारी।
      कोटी सूरज प्रकाश ऐसी छबि तेरी।
      गंडस्थल मदमस्तक झूले शशि-बहारी ॥२॥
      जय जय श्री गणराज विद्या सुखदाता।
      धन्य तुम्हारो दर्शन मेरा मन रमता॥
    roman: |
      Ashtau siddhi dasi sankat ko bairi
      Vighnavinashan mangal moorat adhikari
      Koti sooraj prakash aisi chhabi teri
      Gandasthal madmastak jhoole shashi-bahari
      Jai jai Shri Ganraj vidya sukhdata
      Dhanya tumharo darshan mera man ramta
    en: >-
      The eight powers are your handmaids, and you are the foe of trouble, destroyer of
      obstacles, sovereign form of blessing. Your beauty is like the light of ten million suns.
      Your temples stream like a great elephant's, and the lovely moon sways on your brow.
  - hi: |
      भाव-भगति से कोई शरणागत आवे।
      संतत संपत सबही भरपूर पावे।
      ऐसे तुम महाराज मोको अति भावे।
      गोसावीनंदन निशिदिन गुण गावे ॥३॥
      जय जय श्री गणराज विद्या सुखदाता।
      धन्य तुम्हारो दर्शन मेरा मन रमता॥
    roman: |
      Bhav-bhagati se koi sharanagat aave
      Santat sampat sabahi bharpoor paave
      Aise tum Maharaj moko ati bhaave
      Gosavinandan nishidin gun gaave
      Jai jai Shri Ganraj vidya sukhdata
      Dhanya tumharo darshan mera man ramta
    en: >-
      Whoever comes to you for refuge with love and devotion receives children, wealth and all
      things in full measure. Such are you, great King, and so very dear to me. Gosavinandan
      sings your praise night and day.
