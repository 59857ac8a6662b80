category: mantra
deity: universal
language: sa
title:
  hi: शांति पाठ
  roman: Shanti Path
  en: Shanti Path
alternativeTitles:
  - Om Dyauh Shanti
  - Shanti Paath
  - Shanti Mantra
  - ॐ द्यौः शान्तिः
  - शांति मंत्र
author:
  hi: यजुर्वेद
  en: Yajurveda
occasion:
  hi: हवन, पूजा या किसी संस्कार के अंत में समस्त सृष्टि की शांति के लिए इसे पढ़ा जाता है।
  en: Recited for the peace of all creation at the end of a havan, worship or ceremony.
verses:
  - hi: |
      ॐ द्यौः शान्तिरन्तरिक्षं शान्तिः
      पृथिवी शान्तिरापः
      शान्तिरोषधयः शान्तिः।
      वनस्पतयः शान्तिर्विश्वे देवाः
      शान्तिर्ब्रह्म शान्तिः
      सर्वं शान्तिः शान्तिरेव शान्तिः
      सा मा शान्तिरेधि॥
      ॐ शान्तिः शान्तिः शान्तिः॥
    roman: |
      Om dyauh shantir antariksham shantih
      Prithivi shantir apah
      Shantir oshadhayah shantih
      Vanaspatayah shantir vishve devah
      Shantir Brahma shantih
      Sarvam shantih shantir eva shantih
      Sa ma shantir edhi
      Om shantih shantih shantih
    en: >-
      Om. May there be peace in heaven, peace in the sky and peace on earth; peace in the waters, in
      the herbs and in the trees; peace among all the gods and peace in Brahman. May all be peace,
      peace and only peace, and may that peace come to me. Om, peace, peace, peace.
