category: bhajan
deity: krishna
language: bra
title:
  hi: मैया मोरी मैं नहिं माखन खायो
  roman: Maiya Mori Main Nahin Makhan Khayo
  en: Maiya Mori
alternativeTitles: [Main Nahi Makhan Khayo, Surdas Bhajan, मैं नहीं माखन खायो, सूरदास भजन]
author:
  hi: सूरदास
  en: Surdas
occasion:
  hi: जन्माष्टमी पर और बाल-कृष्ण की लीलाओं के कीर्तन में गाया जाता है।
  en: Sung on Janmashtami and in kirtan recalling Krishna's childhood.
verses:
  - hi: |
      मैया मोरी मैं नहिं माखन खायो॥
    roman: |
      Maiya mori main nahin makhan khayo
    en: >-
      Mother of mine, I did not eat the butter.
  - hi: |
      भोर भयो गैयन के पाछे,
      मधुबन मोहि पठायो।
      चार पहर बंसीबट भटक्यो,
      साँझ परे घर आयो ॥१॥
      मैया मोरी मैं नहिं माखन खायो॥
    roman: |
      Bhor bhayo gaiyan ke paachhe
      Madhuban mohi pathayo
      Chaar pahar Bansibat bhatakyo
      Saanjh pare ghar aayo
      Maiya mori main nahin makhan khayo
    en: >-
      At daybreak you sent me off to Madhuban behind the cows. All day long I wandered by the
      Bansibat tree, and came home only at dusk.
  - hi: |
      मैं बालक बहिंयन को छोटो,
      छींको किहि बिधि पायो।
      ग्वाल बाल सब बैर परे हैं,
      बरबस मुख लपटायो ॥२॥
      मैया मोरी मैं नहिं माखन खायो॥
    roman: |
      Main balak bahinyan ko chhoto
      Chheenko kihi bidhi payo
      Gwal baal sab bair pare hain
      Barbas mukh laptayo
      Maiya mori main nahin makhan khayo
    en: >-
      I am a child with little arms; how could I reach the hanging pot? The cowherd boys have
      all turned against me, and smeared it on my face by force.
  - hi: |
      तू जननी मन की अति भोरी,
      इनके कहे पतिआयो।
      जिय तेरे कछु भेद उपजिहै,
      जानि परायो जायो ॥३॥
      मैया मोरी मैं नहिं माखन खायो॥
    roman: |
      Tu janani man ki ati bhori
      Inke kahe patiyayo
      Jiya tere kachhu bhed upjihai
      Jaani parayo jaayo
      Maiya mori main nahin makhan khayo
    en: >-
      Mother, you are so simple at heart that you believed what they said. Some doubt must have
      risen in your mind, thinking me another's child.
  - hi: |
      यह लै अपनी लकुट कमरिया,
      बहुतहि नाच नचायो।
      सूरदास तब बिहँसि जसोदा,
      लै उर कंठ लगायो ॥४॥
      मैया मोरी मैं नहिं माखन खायो॥
    roman: |
      Yah lai apni lakut kamariya
      Bahutahi naach nachayo
      Surdas tab bihansi Jasoda
      Lai ur kanth lagayo
      Maiya mori main nahin makhan khayo
    en: >-
      “Here, take back your stick and your blanket; you have led me quite a dance.” Then, says
      Surdas, Yashoda laughed, and gathered him to her heart.
