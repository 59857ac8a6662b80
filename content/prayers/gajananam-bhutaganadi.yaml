category: mantra
deity: ganesh
language: sa
title:
  hi: गजाननं भूतगणादिसेवितम्
  roman: Gajananam Bhutaganadi Sevitam
  en: Gajananam Bhutaganadi Sevitam
alternativeTitles:
  - Ganesh Vandana
  - Gajananam Bhoot Ganadi Sevitam
  - गणेश वंदना
  - गजाननं भूत गणादि सेवितं
occasion:
  hi: पूजा के आरंभ में गणेश जी के ध्यान के लिए इसका पाठ किया जाता है।
  en: Recited at the start of worship as a meditation on Ganesh.
verses:
  - hi: |
      गजाननं भूतगणादिसेवितं
      कपित्थजम्बूफलचारुभक्षणम्।
      उमासुतं शोकविनाशकारकं
      नमामि विघ्नेश्वरपादपङ्कजम्॥
    roman: |
      Gajananam bhuta-ganadi-sevitam
      Kapittha-jambu-phala-charu-bhakshanam
      Uma-sutam shoka-vinasha-karakam
      Namami Vighneshvara-pada-pankajam
    en: >-
      Elephant-faced, served by the hosts of spirits, he delights in eating wood apple and jamun
      fruit. He is the son of Uma and the destroyer of sorrow. I bow to the lotus feet of
      Vighneshvara, the Lord of obstacles.
