category: mantra
deity: universal
language: sa
title:
  hi: ॐ पूर्णमदः पूर्णमिदम्
  roman: Om Purnamadah Purnamidam
  en: Purnamadah Purnamidam
alternativeTitles:
  - Om Poornamadah
  - Purna Mantra
  - Isha Upanishad Shanti Mantra
  - पूर्णमदः
  - शांति मंत्र
author:
  hi: बृहदारण्यक उपनिषद्
  en: Brihadaranyaka Upanishad
occasion:
  hi: उपनिषद्-पाठ के आरंभ में या हवन की पूर्णाहुति पर इसे पढ़ते हैं और अंत में ॐ के साथ तीन बार शान्तिः कहते हैं।
  en: Recited before reading the Upanishads or at the final offering of a havan, and closed with Om and a threefold Shantih.
verses:
  - hi: |
      ॐ पूर्णमदः पूर्णमिदं
      पूर्णात्पूर्णमुदच्यते।
      पूर्णस्य पूर्णमादाय
      पूर्णमेवावशिष्यते॥
    roman: |
      Om purnam adah purnam idam
      Purnat purnam udachyate
      Purnasya purnam adaya
      Purnam evavashishyate
    en: >-
      Om. That is whole, and this is whole. From the whole, the whole arises. When the whole is
      taken from the whole, the whole alone remains.
