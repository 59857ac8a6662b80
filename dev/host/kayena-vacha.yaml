# The prayer that the "newer" manifest adds. Its id must not be that of a file in content/prayers/.
category: mantra
deity: vishnu
language: sa
title:
  hi: कायेन वाचा
  roman: Kayena Vacha
  en: Kayena Vacha
alternativeTitles: [Samarpan Mantra, समर्पण मंत्र]
occasion:
  hi: पूजा या पाठ के अंत में अपने सभी कर्म भगवान को अर्पित करने के लिए इसे पढ़ा जाता है।
  en: Recited at the end of worship or study, to offer all one's actions to God.
verses:
  - hi: |
      कायेन वाचा मनसेन्द्रियैर्वा
      बुद्ध्यात्मना वा प्रकृतेः स्वभावात्।
      करोमि यद्यत् सकलं परस्मै
      नारायणायेति समर्पयामि॥
    roman: |
      Kayena vacha manasendriyair va
      Buddhyatmana va prakriteh svabhavat
      Karomi yadyat sakalam parasmai
      Narayanayeti samarpayami
    en: >-
      Whatever I do with my body, speech, mind or senses, with my intellect or my soul, or from my
      own nature, I offer it all to Narayana, the Supreme.
