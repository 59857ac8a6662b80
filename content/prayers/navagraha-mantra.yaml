category: mantra
deity: navagraha
language: sa
title:
  hi: नवग्रह मंत्र
  roman: Navagraha Mantra
  en: Navagraha Mantra
alternativeTitles:
  - Brahma Murari Tripurantakari
  - Navgrah Mantra
  - ब्रह्मा मुरारिस्त्रिपुरान्तकारी
  - ब्रह्मा मुरारी त्रिपुरांतकारी
occasion:
  hi: दिन के मंगलमय होने की कामना से सुबह उठकर इसे पढ़ा जाता है।
  en: Recited on rising in the morning, as a prayer for a blessed day.
verses:
  - hi: |
      ब्रह्मा मुरारिस्त्रिपुरान्तकारी
      भानुः शशी भूमिसुतो बुधश्च।
      गुरुश्च शुक्रः शनिराहुकेतवः
      कुर्वन्तु सर्वे मम सुप्रभातम्॥
    roman: |
      Brahma Muraris Tripurantakari
      Bhanuh Shashi Bhumi-suto Budhash cha
      Gurush cha Shukrah Shani-Rahu-Ketavah
      Kurvantu sarve mama suprabhatam
    en: >-
      Brahma, Vishnu the foe of Mura, and Shiva the destroyer of Tripura; the Sun, the Moon, Mars
      the son of the Earth, and Mercury; Jupiter, Venus, Saturn, Rahu and Ketu: may they all make my
      morning blessed.
