category: aarti
deity: ram
language: hi
title:
  hi: राम आरती
  roman: Ram Aarti
  en: Ram Aarti
alternativeTitles:
  [
    Jai Janakinatha,
    जय जानकिनाथा,
    Om Jai Janaki Natha,
    Shri Ram Ji Ki Aarti,
    Jankinath Aarti,
    श्री राम जी की आरती,
    जय जानकीनाथा,
  ]
author:
  hi: मनीराम
  en: Maniram
occasion:
  hi: श्रीराम की नित्य पूजा में, विशेषकर राम नवमी और विवाह पंचमी पर गाई जाती है।
  en: Sung in the daily worship of Ram, and especially on Ram Navami and Vivah Panchami.
verses:
  - hi: |
      जय जानकिनाथा,
      जय श्री रघुनाथा।
      दोउ कर जोरें बिनवौं,
      प्रभु सुनिये बाता॥
      जय जानकिनाथा॥
    roman: |
      Jai Janakinatha
      Jai Shri Raghunatha
      Dou kar joren binvaun
      Prabhu suniye baata
      Jai Janakinatha
    en: >-
      Glory to the Lord of Janaki, glory to the Lord of the Raghus. With both hands joined I
      entreat you: Lord, hear my words.
  - hi: |
      तुम रघुनाथ हमारे,
      प्रान पिता माता।
      तुम ही सज्जन-संगी,
      भक्ति-मुक्ति-दाता ॥१॥
      जय जानकिनाथा॥
    roman: |
      Tum Raghunath hamare
      Pran pita mata
      Tum hi sajjan-sangi
      Bhakti-mukti-data
      Jai Janakinatha
    en: >-
      You, Raghunath, are our life, our father and our mother. You alone are the companion of
      the good, the giver of devotion and liberation.
  - hi: |
      लख चौरासी काटो,
      मेटो यम-त्रासा।
      निसिदिन प्रभु मोहि राखिये,
      अपने ही पासा ॥२॥
      जय जानकिनाथा॥
    roman: |
      Lakh chaurasi kaato
      Meto Yam-trasa
      Nisidin Prabhu mohi raakhiye
      Apne hi paasa
      Jai Janakinatha
    en: >-
      Cut short the round of eighty-four lakh births, and end the dread of Yam. Night and day,
      Lord, keep me close to you.
  - hi: |
      राम भरत लछिमन सँग,
      शत्रुहन भैया।
      जगमग ज्योति विराजै,
      सोभा अति लहिया ॥३॥
      जय जानकिनाथा॥
    roman: |
      Ram Bharat Lachhiman sang
      Shatruhan bhaiya
      Jagmag jyoti virajai
      Sobha ati lahiya
      Jai Janakinatha
    en: >-
      Ram is with Bharat, Lakshman and their brother Shatrughna. The light shines and sparkles,
      and great is their beauty.
  - hi: |
      हनुमत नाद बजावत,
      नेवर झमकाता।
      स्वर्णथाल कर आरती,
      कौसल्या माता ॥४॥
      जय जानकिनाथा॥
    roman: |
      Hanumat naad bajavat
      Nevar jhamkata
      Swarnthaal kar aarti
      Kausalya mata
      Jai Janakinatha
    en: >-
      Hanuman makes music, jingling his anklets. Mother Kausalya offers the aarti with a golden
      platter in her hand.
  - hi: |
      सुभग मुकुट सिर, धनु सर,
      कर सोभा भारी।
      मनीराम दर्शन करि,
      पल-पल बलिहारी ॥५॥
      जय जानकिनाथा॥
    roman: |
      Subhag mukut sir, dhanu sar
      Kar sobha bhari
      Maniram darshan kari
      Pal-pal balihari
      Jai Janakinatha
    en: >-
      With a lovely crown on his head and bow and arrow in his hands, his splendour is great.
      Beholding him, Maniram offers himself up at every moment.
