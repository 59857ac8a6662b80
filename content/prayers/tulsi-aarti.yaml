category: aarti
deity: tulsi
language: hi
title:
  hi: तुलसी आरती
  roman: Tulsi Aarti
  en: Tulsi Aarti
alternativeTitles:
  [
    Jai Jai Tulsi Mata,
    जय जय तुलसी माता,
    Tulsi Mata Ki Aarti,
    Tulasi Aarti,
    Tulsi Vivah Aarti,
    तुलसी माता की आरती,
    तुलसी विवाह आरती,
  ]
occasion:
  hi: संध्या को तुलसी के पास दीप जलाकर, विशेषकर कार्तिक मास और तुलसी विवाह पर गाई जाती है।
  en: Sung when the evening lamp is lit beside the tulsi plant, especially in the month of Kartik and at Tulsi Vivah.
verses:
  - hi: |
      जय जय तुलसी माता,
      सबकी सुखदाता वर माता॥
    roman: |
      Jai jai Tulsi Mata
      Sabki sukhdata var mata
    en: >-
      Glory, glory to Mother Tulsi, best of mothers, who gives happiness to all.
  - hi: |
      सब योगों के ऊपर,
      सब रोगों के ऊपर।
      रुज से रक्षा करके,
      भव त्राता ॥१॥
      जय जय तुलसी माता॥
    roman: |
      Sab yogon ke oopar
      Sab rogon ke oopar
      Ruj se raksha karke
      Bhav trata
      Jai jai Tulsi Mata
    en: >-
      You stand above every remedy and prevail over every disease. You guard us from sickness
      and save us from worldly life.
  - hi: |
      बटु पुत्री है श्यामा,
      सुर वल्ली है ग्राम्या।
      विष्णुप्रिये जो तुमको सेवे,
      सो नर तर जाता ॥२॥
      जय जय तुलसी माता॥
    roman: |
      Batu putri hai Shyama
      Sur valli hai gramya
      Vishnupriye jo tumko seve
      So nar tar jaata
      Jai jai Tulsi Mata
    en: >-
      You are called Batu Putri and Shyama, the dark one; you are the vine of the gods, at home
      in the village. Beloved of Vishnu, whoever serves you is carried across.
  - hi: |
      हरि के शीश विराजत,
      त्रिभुवन से हो वंदित।
      पतित जनों की तारिणि,
      तुम हो विख्याता ॥३॥
      जय जय तुलसी माता॥
    roman: |
      Hari ke sheesh virajat
      Tribhuvan se ho vandit
      Patit janon ki tarini
      Tum ho vikhyata
      Jai jai Tulsi Mata
    en: >-
      You rest upon the head of Hari, and the three worlds revere you. You are renowned as the
      saviour of the fallen.
  - hi: |
      लेकर जन्म विजन में,
      आई दिव्य भवन में।
      मानव लोक तुम्हीं से,
      सुख संपति पाता ॥४॥
      जय जय तुलसी माता॥
    roman: |
      Lekar janm vijan mein
      Aai divya bhavan mein
      Manav lok tumhin se
      Sukh sampati paata
      Jai jai Tulsi Mata
    en: >-
      Born in the wilderness, you came into the divine abode. From you the human world receives
      happiness and plenty.
  - hi: |
      हरि को तुम अति प्यारी,
      श्याम वर्ण सुकुमारी।
      प्रेम अजब है उनका,
      तुमसे कैसा नाता ॥५॥
      जय जय तुलसी माता॥
    roman: |
      Hari ko tum ati pyari
      Shyam varn sukumari
      Prem ajab hai unka
      Tumse kaisa naata
      Jai jai Tulsi Mata
    en: >-
      Dark and tender maiden, you are most dear to Hari. How wonderful is his love, and what a
      bond he has with you!
