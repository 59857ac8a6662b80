category: mantra
deity: ram
language: sa
title:
  hi: श्रीराम राम रामेति
  roman: Shri Rama Rama Rameti
  en: Shri Rama Rama Rameti
alternativeTitles:
  - Ram Mantra
  - Sri Rama Rama Rameti
  - Ram Ram Rameti
  - राम मंत्र
  - राम रामेति रामेति
occasion:
  hi: विष्णु सहस्रनाम के अंत में या उसके संक्षिप्त रूप में इसे प्रायः तीन बार पढ़ा जाता है।
  en: Recited, usually three times, at the end of the Vishnu Sahasranama or as its short form.
verses:
  - hi: |
      श्रीराम राम रामेति
      रमे रामे मनोरमे।
      सहस्रनाम तत्तुल्यं
      रामनाम वरानने॥
    roman: |
      Shri-Rama Rama Rameti
      Rame Raame manorame
      Sahasra-nama tat-tulyam
      Rama-nama varanane
    en: >-
      Shiva says to Parvati: Repeating “Shri Rama, Rama, Rama”, I delight in Rama, who charms the
      heart. O fair-faced one, the name of Rama is equal to the thousand names of the Lord.
