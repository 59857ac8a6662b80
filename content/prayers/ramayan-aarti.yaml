category: aarti
deity: ram
language: awa
title:
  hi: रामायण आरती
  roman: Ramayan Aarti
  en: Ramayan Aarti
alternativeTitles:
  [
    Aarti Shri Ramayan Ji Ki,
    आरति श्री रामायन जी की,
    Ramcharitmanas Aarti,
    Ramayana Aarti,
    आरती श्री रामायण जी की,
    रामचरितमानस आरती,
  ]
author:
  hi: गोस्वामी तुलसीदास
  en: Goswami Tulsidas
occasion:
  hi: रामचरितमानस या सुंदरकांड के पाठ के अंत में गाई जाती है।
  en: Sung at the end of a reading of the Ramcharitmanas or the Sundarkand.
verses:
  - hi: |
      आरति श्री रामायन जी की।
      कीरति कलित ललित सिय पी की॥
    roman: |
      Aarti Shri Ramayan ji ki
      Keerati kalit lalit Siya pee ki
    en: >-
      This is the aarti of the holy Ramayan, the fair and graceful praise of Sita's beloved.
  - hi: |
      गावत ब्रह्मादिक मुनि नारद।
      बालमीक बिग्यान बिसारद॥
      सुक सनकादि सेष अरु सारद।
      बरनि पवनसुत कीरति नीकी ॥१॥
      आरति श्री रामायन जी की॥
    roman: |
      Gaavat Brahmadik muni Narad
      Balmeek bigyan bisarad
      Suk Sanakadi Sesh aru Sarad
      Barani Pavansut keerati neeki
      Aarti Shri Ramayan ji ki
    en: >-
      Brahma and the gods sing it, with the sage Narad and Valmiki, master of wisdom; so do
      Shuk, Sanak and his brothers, Shesh and Sharada. The son of the Wind recounts its noble
      glory.
  - hi: |
      गावत बेद पुरान अष्टदस।
      छओ सास्त्र सब ग्रंथन को रस॥
      मुनि जन धन संतन को सरबस।
      सार अंस संमत सबही की ॥२॥
      आरति श्री रामायन जी की॥
    roman: |
      Gaavat Bed Puran ashtadas
      Chhao sastra sab granthan ko ras
      Muni jan dhan santan ko sarbas
      Saar ans sammat sabahi ki
      Aarti Shri Ramayan ji ki
    en: >-
      The Vedas and the eighteen Puranas sing it; it is the essence of the six systems and of
      all the scriptures. It is the wealth of sages and the all in all of saints, the very heart
      of what they all affirm.
  - hi: |
      गावत संतत संभु भवानी।
      अरु घटसंभव मुनि बिग्यानी॥
      ब्यास आदि कबिबर्ज बखानी।
      कागभुसुंडि गरुड़ के ही की ॥३॥
      आरति श्री रामायन जी की॥
    roman: |
      Gaavat santat Sambhu Bhavani
      Aru Ghatsambhav muni bigyani
      Byas aadi kabibarj bakhani
      Kagbhusundi Garud ke hi ki
      Aarti Shri Ramayan ji ki
    en: >-
      Shambhu and Bhavani sing it unceasingly, as does the wise sage Agastya, born of a jar.
      Vyas and the other great poets have told it, and it lives in the hearts of Kakbhushundi
      and Garud.
  - hi: |
      कलिमल हरनि बिषय रस फीकी।
      सुभग सिंगार मुक्ति जुबती की॥
      दलन रोग भव मूरि अमी की।
      तात मात सब बिधि तुलसी की ॥४॥
      आरति श्री रामायन जी की॥
    roman: |
      Kalimal harani bishay ras pheeki
      Subhag singar mukti jubati ki
      Dalan rog bhav moori ami ki
      Taat maat sab bidhi Tulsi ki
      Aarti Shri Ramayan ji ki
    en: >-
      It removes the stains of the Kali age and makes the pleasures of the senses pale. It is
      the lovely ornament of the maiden Liberation, and the herb of immortality that cures the
      sickness of worldly life. To Tulsi it is father and mother in every way.
