category: mantra
deity: durga
language: sa
title:
  hi: सर्वमङ्गलमाङ्गल्ये
  roman: Sarva Mangala Mangalye
  en: Sarva Mangala Mangalye
alternativeTitles:
  - Durga Mantra
  - Sarv Mangal Mangalye
  - Narayani Namostute
  - दुर्गा मंत्र
  - सर्व मंगल मांगल्ये
author:
  hi: दुर्गा सप्तशती
  en: Durga Saptashati
occasion:
  hi: देवी की पूजा में, नवरात्रि में और मांगलिक अवसरों पर इसे पढ़ा जाता है।
  en: Recited in worship of the Goddess, during Navratri and on auspicious occasions.
verses:
  - hi: |
      सर्वमङ्गलमाङ्गल्ये
      शिवे सर्वार्थसाधिके।
      शरण्ये त्र्यम्बके गौरि
      नारायणि नमोऽस्तु ते॥
    roman: |
      Sarva-mangala-mangalye
      Shive sarvartha-sadhike
      Sharanye Tryambake Gauri
      Narayani namostu te
    en: >-
      O blessing of all blessings, gracious one who fulfils every aim, O refuge of all, three-eyed
      Gauri, O Narayani, I bow to you.
