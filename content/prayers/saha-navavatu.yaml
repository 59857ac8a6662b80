category: mantra
deity: universal
language: sa
title:
  hi: ॐ सह नाववतु
  roman: Om Saha Navavatu
  en: Saha Navavatu
alternativeTitles:
  - Om Sahana Vavatu
  - Sahana Bhavatu
  - Shanti Mantra
  - सहनाववतु
  - शांति मंत्र
author:
  hi: तैत्तिरीय उपनिषद्
  en: Taittiriya Upanishad
occasion:
  hi: गुरु और शिष्य अध्ययन से पहले इसे साथ पढ़ते हैं और अंत में ॐ के साथ तीन बार शान्तिः कहते हैं।
  en: Recited by teacher and student together before study, and closed with Om and a threefold Shantih.
verses:
  - hi: |
      ॐ सह नाववतु।
      सह नौ भुनक्तु।
      सह वीर्यं करवावहै।
      तेजस्वि नावधीतमस्तु
      मा विद्विषावहै॥
    roman: |
      Om saha navavatu
      Saha nau bhunaktu
      Saha viryam karavavahai
      Tejasvi navadhitam astu
      Ma vidvishavahai
    en: >-
      Om. May the Lord protect us both and nourish us both. May we work together with vigour. May
      our learning be radiant, and may we never bear each other ill will.
