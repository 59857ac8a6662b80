category: aarti
deity: ganga
language: hi
title:
  hi: गंगा आरती
  roman: Ganga Aarti
  en: Ganga Aarti
alternativeTitles:
  [Om Jai Gange Mata, ॐ जय गंगे माता, Ganga Maiya Ki Aarti, Jai Gange Mata, Ganges Aarti, गंगा मैया की आरती, गंगा जी की आरती]
occasion:
  hi: संध्या के समय गंगा-तट पर, तथा गंगा दशहरा और गंगा सप्तमी पर गाई जाती है।
  en: Sung at dusk on the banks of the Ganga, and on Ganga Dussehra and Ganga Saptami.
verses:
  - hi: |
      ॐ जय गंगे माता,
      मैया जय गंगे माता।
      जो नर तुमको ध्याता,
      मनवांछित फल पाता॥
      ॐ जय गंगे माता॥
    roman: |
      Om jai Gange Mata
      Maiya jai Gange Mata
      Jo nar tumko dhyata
      Manvanchhit phal paata
      Om jai Gange Mata
    en: >-
      Om, glory to Mother Ganga; Mother, glory to you. Whoever meditates on you gains what the
      heart desires.
  - hi: |
      चंद्र सी ज्योति तुम्हारी,
      जल निर्मल आता।
      शरण पड़े जो तेरी,
      सो नर तर जाता ॥१॥
      ॐ जय गंगे माता॥
    roman: |
      Chandra si jyoti tumhari
      Jal nirmal aata
      Sharan pade jo teri
      So nar tar jaata
      Om jai Gange Mata
    en: >-
      Your light is like the moon's, and your waters come down pure. Whoever seeks your shelter
      is carried across.
  - hi: |
      पुत्र सगर के तारे,
      सब जग को ज्ञाता।
      कृपा दृष्टि हो तुम्हारी,
      त्रिभुवन सुखदाता ॥२॥
      ॐ जय गंगे माता॥
    roman: |
      Putra Sagar ke taare
      Sab jag ko gyata
      Kripa drishti ho tumhari
      Tribhuvan sukhdata
      Om jai Gange Mata
    en: >-
      You delivered the sons of King Sagar, as all the world knows. May your gracious glance be
      on us, giver of joy to the three worlds.
  - hi: |
      एक बार जो प्राणी,
      शरण तेरी आता।
      यम की त्रास मिटाकर,
      परम गति पाता ॥३॥
      ॐ जय गंगे माता॥
    roman: |
      Ek baar jo prani
      Sharan teri aata
      Yam ki traas mitakar
      Param gati paata
      Om jai Gange Mata
    en: >-
      Any being who comes to you for refuge even once is freed from the dread of Yam and attains
      the highest state.
  - hi: |
      आरती मातु तुम्हारी,
      जो नर नित गाता।
      सेवक वही सहज में,
      मुक्ति को पाता ॥४॥
      ॐ जय गंगे माता॥
    roman: |
      Aarti matu tumhari
      Jo nar nit gaata
      Sevak vahi sahaj mein
      Mukti ko paata
      Om jai Gange Mata
    en: >-
      Mother, the servant who sings your aarti every day attains liberation with ease.
