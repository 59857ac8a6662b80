category: mantra
deity: vishnu
language: sa
title:
  hi: शुक्लाम्बरधरम्
  roman: Shuklambaradharam
  en: Shuklambaradharam
alternativeTitles:
  - Shuklambaradharam Vishnum
  - Shuklam Baradharam
  - शुक्लाम्बरधरं विष्णुं
  - शुक्लांबरधरं देवं
occasion:
  hi: विघ्नों की शांति के लिए पूजा या पाठ के आरंभ में इसे पढ़ा जाता है।
  en: Recited at the start of worship or a recitation, so that it may proceed without obstacles.
verses:
  - hi: |
      शुक्लाम्बरधरं देवं
      शशिवर्णं चतुर्भुजम्।
      प्रसन्नवदनं ध्यायेत्
      सर्वविघ्नोपशान्तये॥
    roman: |
      Shuklambara-dharam devam
      Shashi-varnam chatur-bhujam
      Prasanna-vadanam dhyayet
      Sarva-vighnopashantaye
    en: >-
      To still every obstacle, meditate on the Lord who is robed in white, bright as the moon,
      four-armed and gracious of face.
