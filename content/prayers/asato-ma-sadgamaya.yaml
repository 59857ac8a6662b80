category: mantra
deity: universal
language: sa
title:
  hi: असतो मा सद्गमय
  roman: Asato Ma Sadgamaya
  en: Asato Ma Sadgamaya
alternativeTitles:
  - Pavamana Mantra
  - Asatoma Sadgamaya
  - Tamaso Ma Jyotirgamaya
  - पवमान मंत्र
  - तमसो मा ज्योतिर्गमय
author:
  hi: बृहदारण्यक उपनिषद्
  en: Brihadaranyaka Upanishad
occasion:
  hi: प्रातः प्रार्थना में या ध्यान से पहले इसे पढ़ते हैं और अंत में ॐ के साथ तीन बार शान्तिः कहते हैं।
  en: Recited in morning prayer or before meditation, and closed with Om and a threefold Shantih.
verses:
  - hi: |
      ॐ असतो मा सद्गमय।
      तमसो मा ज्योतिर्गमय।
      मृत्योर्मामृतं गमय॥
    roman: |
      Om asato ma sad gamaya
      Tamaso ma jyotir gamaya
      Mrityor mamritam gamaya
    en: >-
      Om. Lead me from the unreal to the real. Lead me from darkness to light. Lead me from death to
      immortality.
