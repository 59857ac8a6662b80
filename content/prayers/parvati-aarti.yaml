category: aarti
deity: parvati
language: hi
title:
  hi: पार्वती आरती
  roman: Parvati Aarti
  en: Parvati Aarti
alternativeTitles:
  [Jai Parvati Mata, जय पार्वती माता, Parvati Mata Ki Aarti, Gauri Aarti, Teej Aarti, पार्वती माता की आरती, गौरी आरती]
occasion:
  hi: तीज, गणगौर, मंगला गौरी व्रत और शिव-पार्वती की पूजा में गाई जाती है।
  en: Sung at Teej, Gangaur and the Mangala Gauri fast, and in the worship of Shiv and Parvati.
verses:
  - hi: |
      जय पार्वती माता,
      जय पार्वती माता।
      ब्रह्म सनातन देवी,
      शुभ फल की दाता॥
      जय पार्वती माता॥
    roman: |
      Jai Parvati Mata
      Jai Parvati Mata
      Brahm sanatan devi
      Shubh phal ki data
      Jai Parvati Mata
    en: >-
      Glory to Mother Parvati, glory to Mother Parvati. Goddess, you are the eternal Brahman,
      the giver of all good fruits.
  - hi: |
      अरिकुल पद्म विनाशिनि,
      जय सेवक त्राता।
      जगजीवन जगदंबा,
      हरिहर गुण गाता ॥१॥
      जय पार्वती माता॥
    roman: |
      Arikul padma vinashini
      Jai sevak trata
      Jagjeevan Jagdamba
      Harihar gun gaata
      Jai Parvati Mata
    en: >-
      Glory to you who destroy the countless hosts of foes and save your servants. Life of the
      world, Mother of the world, Hari and Har sing your praise.
  - hi: |
      सिंह को वाहन साजे,
      कुंडल हैं साथा।
      देववधू जस गावत,
      नृत्य करत ता था ॥२॥
      जय पार्वती माता॥
    roman: |
      Sinh ko vahan saaje
      Kundal hain saatha
      Devvadhu jas gaavat
      Nritya karat ta tha
      Jai Parvati Mata
    en: >-
      You are splendid on your lion, with rings in your ears. The wives of the gods sing your
      fame and dance to the beat.
  - hi: |
      सतयुग रूपशील अति सुंदर,
      नाम सती कहलाता।
      हेमाचल घर जन्मी,
      सखियन संग राता ॥३॥
      जय पार्वती माता॥
    roman: |
      Satyug roopsheel ati sundar
      Naam Sati kahlata
      Hemachal ghar janmi
      Sakhiyan sang raata
      Jai Parvati Mata
    en: >-
      In the age of truth, most lovely in form and virtue, you were known by the name of Sati.
      Then you were born in the house of Himalaya, and delighted in the company of your friends.
  - hi: |
      शुंभ निशुंभ विदारे,
      हेमाचल स्थाता।
      सहस्र भुजा तनु धरिके,
      चक्र लियो हाथा ॥४॥
      जय पार्वती माता॥
    roman: |
      Shumbh Nishumbh vidare
      Hemachal sthata
      Sahasra bhuja tanu dharike
      Chakra liyo haatha
      Jai Parvati Mata
    en: >-
      Dwelling on the Himalaya, you tore apart Shumbh and Nishumbh. You took a body with a
      thousand arms, and held the discus in your hand.
  - hi: |
      सृष्टि रूप तुही है जननी,
      शिव संग रंगराता।
      नंदी भृंगी बीन लही,
      सारा जग मदमाता ॥५॥
      जय पार्वती माता॥
    roman: |
      Srishti roop tuhi hai janani
      Shiv sang rangrata
      Nandi Bhringi been lahi
      Saara jag madmata
      Jai Parvati Mata
    en: >-
      Mother, you are creation itself, steeped in love with Shiv. Nandi and Bhringi take up the
      veena, and all the world is enraptured.
  - hi: |
      देवन अरज करत हम,
      चित को लाता।
      गावत दे दे ताली,
      मन में रंगराता ॥६॥
      जय पार्वती माता॥
    roman: |
      Devan araj karat ham
      Chit ko laata
      Gaavat de de taali
      Man mein rangrata
      Jai Parvati Mata
    en: >-
      With the gods we make our plea, fixing our minds on you. We sing and clap our hands, our
      hearts steeped in love.
  - hi: |
      श्री प्रताप आरती मैया की,
      जो कोई गाता।
      सदा सुखी नित रहता,
      सुख संपति पाता ॥७॥
      जय पार्वती माता॥
    roman: |
      Shri Pratap aarti Maiya ki
      Jo koi gaata
      Sada sukhi nit rahta
      Sukh sampati paata
      Jai Parvati Mata
    en: >-
      Whoever sings this aarti of the Mother, says Shri Pratap, lives ever content and gains
      happiness and plenty.
