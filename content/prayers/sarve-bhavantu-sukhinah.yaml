category: mantra
deity: universal
language: sa
title:
  hi: सर्वे भवन्तु सुखिनः
  roman: Sarve Bhavantu Sukhinah
  en: Sarve Bhavantu Sukhinah
alternativeTitles:
  - Om Sarve Bhavantu Sukhina
  - Prayer for All
  - सर्वे भवंतु सुखिनः
  - लोक कल्याण मंत्र
occasion:
  hi: पूजा या सत्संग के अंत में सबके कल्याण के लिए इसे पढ़ा जाता है।
  en: Recited for the welfare of all at the end of worship or a gathering.
verses:
  - hi: |
      सर्वे भवन्तु सुखिनः
      सर्वे सन्तु निरामयाः।
      सर्वे भद्राणि पश्यन्तु
      मा कश्चिद् दुःखभाग्भवेत्॥
    roman: |
      Sarve bhavantu sukhinah
      Sarve santu niramayah
      Sarve bhadrani pashyantu
      Ma kashchid duhkha-bhag bhavet
    en: >-
      May all be happy. May all be free from illness. May all see what is good. May no one suffer
      sorrow.
