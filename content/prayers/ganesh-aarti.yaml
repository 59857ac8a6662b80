category: aarti
deity: ganesh
language: hi
title:
  hi: गणेश आरती
  roman: Ganesh Aarti
  en: Ganesh Aarti
alternativeTitles:
  [
    Jai Ganesh Deva,
    जय गणेश देवा,
    Jai Ganesh Jai Ganesh Deva,
    Ganpati Aarti,
    Ganesh Ji Ki Aarti,
    गणेश जी की आरती,
    गणपति आरती,
  ]
occasion:
  hi: पूजा में सबसे पहले, विशेषकर बुधवार, गणेश चतुर्थी और दीपावली पर गाई जाती है।
  en: Sung first among the aartis, especially on Wednesdays, Ganesh Chaturthi and Diwali.
verses:
  - hi: |
      जय गणेश, जय गणेश, जय गणेश देवा।
      माता जाकी पार्वती, पिता महादेवा॥
    roman: |
      Jai Ganesh, jai Ganesh, jai Ganesh Deva
      Mata jaaki Parvati, pita Mahadeva
    en: >-
      Glory to Ganesh, glory to Ganesh, glory to Lord Ganesh, whose mother is Parvati and whose
      father is Mahadev.
  - hi: |
      एकदंत दयावंत, चार भुजा धारी।
      माथे सिंदूर सोहे, मूसे की सवारी ॥१॥
      जय गणेश, जय गणेश, जय गणेश देवा॥
    roman: |
      Ekdant dayavant, chaar bhuja dhari
      Maathe sindoor sohe, moose ki savari
      Jai Ganesh, jai Ganesh, jai Ganesh Deva
    en: >-
      He has one tusk and four arms, and is full of mercy. Vermilion graces his brow, and he
      rides upon a mouse.
  - hi: |
      पान चढ़े, फूल चढ़े, और चढ़े मेवा।
      लड्डुअन का भोग लगे, संत करें सेवा ॥२॥
      जय गणेश, जय गणेश, जय गणेश देवा॥
    roman: |
      Paan chadhe, phool chadhe, aur chadhe meva
      Ladduan ka bhog lage, sant karen seva
      Jai Ganesh, jai Ganesh, jai Ganesh Deva
    en: >-
      Betel leaves, flowers and dried fruits are offered to him. Laddus are set before him, and
      the saints serve him.
  - hi: |
      अंधन को आँख देत, कोढ़िन को काया।
      बाँझन को पुत्र देत, निर्धन को माया ॥३॥
      जय गणेश, जय गणेश, जय गणेश देवा॥
    roman: |
      Andhan ko aankh det, kodhin ko kaya
      Baanjhan ko putra det, nirdhan ko maya
      Jai Ganesh, jai Ganesh, jai Ganesh Deva
    en: >-
      He gives sight to the blind and a sound body to those with leprosy. He gives a son to the
      childless and wealth to the poor.
  - hi: |
      सूर श्याम शरण आए, सफल कीजे सेवा।
      माता जाकी पार्वती, पिता महादेवा ॥४॥
      जय गणेश, जय गणेश, जय गणेश देवा॥
    roman: |
      Soor Shyam sharan aaye, saphal keeje seva
      Mata jaaki Parvati, pita Mahadeva
      Jai Ganesh, jai Ganesh, jai Ganesh Deva
    en: >-
      Sur Shyam has come to you for refuge; let this service bear fruit, you whose mother is
      Parvati and whose father is Mahadev.
  - hi: |
      दीनन की लाज रखो, शंभु सुतकारी।
      कामना को पूर्ण करो, जाऊँ बलिहारी ॥५॥
      जय गणेश, जय गणेश, जय गणेश देवा॥
    roman: |
      Deenan ki laaj rakho, Shambhu sutkari
      Kamna ko poorn karo, jaaun balihari
      Jai Ganesh, jai Ganesh, jai Ganesh Deva
    en: >-
      Guard the honour of the lowly, O son of Shambhu. Fulfil my longing; I give myself up to
      you.
