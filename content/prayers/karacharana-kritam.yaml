category: mantra
deity: shiv
language: sa
title:
  hi: करचरणकृतम्
  roman: Karacharana Kritam
  en: Karacharana Kritam
alternativeTitles:
  - Kshama Prarthana
  - Kar Charan Kritam
  - Bedtime Prayer
  - क्षमा प्रार्थना
  - कर चरण कृतं
author:
  hi: आदि शंकराचार्य
  en: Adi Shankaracharya
occasion:
  hi: पूजा के अंत में या सोने से पहले भगवान शिव से क्षमा माँगते हुए इसे पढ़ा जाता है।
  en: Recited at the end of worship or before sleep, to ask Shiva's forgiveness.
verses:
  - hi: |
      करचरणकृतं वाक्कायजं कर्मजं वा
      श्रवणनयनजं वा मानसं वापराधम्।
      विहितमविहितं वा सर्वमेतत्क्षमस्व
      जय जय करुणाब्धे श्रीमहादेव शम्भो॥
    roman: |
      Kara-charana-kritam vak-kayajam karmajam va
      Shravana-nayanajam va manasam vaparadham
      Vihitam avihitam va sarvam etat kshamasva
      Jaya jaya karunabdhe Shri-Mahadeva Shambho
    en: >-
      Whatever wrong I have done with hands or feet, by speech, body or deed, with ears, eyes or
      mind, in acts prescribed or forbidden, forgive it all. Victory, victory to you, O ocean of
      compassion, Shri Mahadeva, Shambhu!
