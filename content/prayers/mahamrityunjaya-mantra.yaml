category: mantra
deity: shiv
language: sa
title:
  hi: महामृत्युंजय मंत्र
  roman: Mahamrityunjaya Mantra
  en: Mahamrityunjaya Mantra
alternativeTitles:
  - Maha Mrityunjay Mantra
  - Om Tryambakam Yajamahe
  - Mrityunjaya Mantra
  - मृत्युंजय मंत्र
  - ॐ त्र्यम्बकं यजामहे
author:
  hi: ऋग्वेद
  en: Rigveda
occasion:
  hi: आरोग्य, दीर्घायु और भय से मुक्ति के लिए, विशेषकर सोमवार और महाशिवरात्रि को इसका जप किया जाता है।
  en: Recited for health, long life and freedom from fear, especially on Mondays and Maha Shivaratri.
verses:
  - hi: |
      ॐ त्र्यम्बकं यजामहे
      सुगन्धिं पुष्टिवर्धनम्।
      उर्वारुकमिव बन्धनान्
      मृत्योर्मुक्षीय मामृतात्॥
    roman: |
      Om Tryambakam yajamahe
      Sugandhim pushti-vardhanam
      Urvarukam iva bandhanan
      Mrityor mukshiya mamritat
    en: >-
      Om. We worship the three-eyed Lord, who is fragrant and makes all beings thrive. As a ripe
      cucumber is freed from its stalk, may I be freed from death, but not parted from immortality.
