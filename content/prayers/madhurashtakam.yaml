category: stotram
deity: krishna
language: sa
title:
  hi: मधुराष्टकम्
  roman: Madhurashtakam
  en: Madhurashtakam
alternativeTitles: [Adharam Madhuram, Madhurashtak, अधरं मधुरं, मधुराष्टक]
author:
  hi: श्री वल्लभाचार्य
  en: Shri Vallabhacharya
occasion:
  hi: श्रीकृष्ण की नित्य सेवा में और जन्माष्टमी पर इसे गाया जाता है।
  en: Sung in the daily worship of Krishna and on Janmashtami.
verses:
  - hi: |
      अधरं मधुरं वदनं मधुरं
      नयनं मधुरं हसितं मधुरम्।
      हृदयं मधुरं गमनं मधुरं
      मधुराधिपतेरखिलं मधुरम् ॥१॥
    roman: |
      Adharam madhuram vadanam madhuram
      Nayanam madhuram hasitam madhuram
      Hridayam madhuram gamanam madhuram
      Madhuradhipater-akhilam madhuram
    en: >-
      Sweet are his lips, sweet his face, sweet his eyes, sweet his smile; sweet is his heart, sweet
      his walk. Everything about the Lord of sweetness is sweet.
  - hi: |
      वचनं मधुरं चरितं मधुरं
      वसनं मधुरं वलितं मधुरम्।
      चलितं मधुरं भ्रमितं मधुरं
      मधुराधिपतेरखिलं मधुरम् ॥२॥
    roman: |
      Vachanam madhuram charitam madhuram
      Vasanam madhuram valitam madhuram
      Chalitam madhuram bhramitam madhuram
      Madhuradhipater-akhilam madhuram
    en: >-
      Sweet are his words, sweet his deeds, sweet his garments, sweet his bending pose; sweet is his
      movement, sweet his wandering. Everything about the Lord of sweetness is sweet.
  - hi: |
      वेणुर्मधुरो रेणुर्मधुरः
      पाणिर्मधुरः पादौ मधुरौ।
      नृत्यं मधुरं सख्यं मधुरं
      मधुराधिपतेरखिलं मधुरम् ॥३॥
    roman: |
      Venur-madhuro renur-madhurah
      Panir-madhurah padau madhurau
      Nrityam madhuram sakhyam madhuram
      Madhuradhipater-akhilam madhuram
    en: >-
      Sweet is his flute, sweet the dust of his feet, sweet his hand, sweet his feet; sweet is his
      dance, sweet his friendship. Everything about the Lord of sweetness is sweet.
  - hi: |
      गीतं मधुरं पीतं मधुरं
      भुक्तं मधुरं सुप्तं मधुरम्।
      रूपं मधुरं तिलकं मधुरं
      मधुराधिपतेरखिलं मधुरम् ॥४॥
    roman: |
      Gitam madhuram pitam madhuram
      Bhuktam madhuram suptam madhuram
      Rupam madhuram tilakam madhuram
      Madhuradhipater-akhilam madhuram
    en: >-
      Sweet is his song, sweet his drinking, sweet his eating, sweet his sleep; sweet is his form,
      sweet the mark on his brow. Everything about the Lord of sweetness is sweet.
  - hi: |
      करणं मधुरं तरणं मधुरं
      हरणं मधुरं रमणं मधुरम्।
      वमितं मधुरं शमितं मधुरं
      मधुराधिपतेरखिलं मधुरम् ॥५॥
    roman: |
      Karanam madhuram taranam madhuram
      Haranam madhuram ramanam madhuram
      Vamitam madhuram shamitam madhuram
      Madhuradhipater-akhilam madhuram
    en: >-
      Sweet are his acts, sweet his swimming, sweet his stealing, sweet his loving play; sweet is
      his utterance, sweet his stillness. Everything about the Lord of sweetness is sweet.
  - hi: |
      गुञ्जा मधुरा माला मधुरा
      यमुना मधुरा वीची मधुरा।
      सलिलं मधुरं कमलं मधुरं
      मधुराधिपतेरखिलं मधुरम् ॥६॥
    roman: |
      Gunja madhura mala madhura
      Yamuna madhura vichi madhura
      Salilam madhuram kamalam madhuram
      Madhuradhipater-akhilam madhuram
    en: >-
      Sweet are his gunja berries, sweet his garland, sweet the Yamuna, sweet her waves; sweet is
      her water, sweet the lotus. Everything about the Lord of sweetness is sweet.
  - hi: |
      गोपी मधुरा लीला मधुरा
      युक्तं मधुरं मुक्तं मधुरम्।
      दृष्टं मधुरं शिष्टं मधुरं
      मधुराधिपतेरखिलं मधुरम् ॥७॥
    roman: |
      Gopi madhura lila madhura
      Yuktam madhuram muktam madhuram
      Drishtam madhuram shishtam madhuram
      Madhuradhipater-akhilam madhuram
    en: >-
      Sweet are his gopis, sweet his play, sweet the meeting with him, sweet the parting; sweet is
      his glance, sweet his courtesy. Everything about the Lord of sweetness is sweet.
  - hi: |
      गोपा मधुरा गावो मधुरा
      यष्टिर्मधुरा सृष्टिर्मधुरा।
      दलितं मधुरं फलितं मधुरं
      मधुराधिपतेरखिलं मधुरम् ॥८॥
    roman: |
      Gopa madhura gavo madhura
      Yashtir-madhura srishtir-madhura
      Dalitam madhuram phalitam madhuram
      Madhuradhipater-akhilam madhuram
    en: >-
      Sweet are his cowherds, sweet his cows, sweet his staff, sweet his creation; sweet is his
      vanquishing, sweet the fruit that he gives. Everything about the Lord of sweetness is sweet.
