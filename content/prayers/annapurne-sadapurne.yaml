category: mantra
deity: annapurna
language: sa
title:
  hi: अन्नपूर्णे सदापूर्णे
  roman: Annapurne Sadapurne
  en: Annapurne Sadapurne
alternativeTitles:
  - Annapurna Mantra
  - Bhojan Mantra
  - Prayer Before Meals
  - अन्नपूर्णा मंत्र
  - भोजन मंत्र
author:
  hi: आदि शंकराचार्य
  en: Adi Shankaracharya
occasion:
  hi: भोजन से पहले माँ अन्नपूर्णा का स्मरण करते हुए इसे पढ़ा जाता है।
  en: Recited before a meal, in remembrance of Annapurna, the giver of food.
verses:
  - hi: |
      अन्नपूर्णे सदापूर्णे
      शङ्करप्राणवल्लभे।
      ज्ञानवैराग्यसिद्ध्यर्थं
      भिक्षां देहि च पार्वति॥
    roman: |
      Annapurne sada-purne
      Shankara-prana-vallabhe
      Gyana-vairagya-siddhyartham
      Bhiksham dehi cha Parvati
    en: >-
      O Annapurna, ever full, dear to Shankara as his own life, O Parvati, grant me alms, that I may
      attain wisdom and detachment.
