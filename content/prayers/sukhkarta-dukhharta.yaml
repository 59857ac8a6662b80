category: aarti
deity: ganesh
language: mr
title:
  hi: सुखकर्ता दुःखहर्ता
  roman: Sukhkarta Dukhharta
  en: Sukhkarta Dukhharta
alternativeTitles:
  [
    Marathi Ganpati Aarti,
    Jai Dev Jai Mangal Murti,
    Sukh Karta Dukh Harta,
    गणपतीची आरती,
    जय देव जय मंगलमूर्ती,
    सुखकर्ता दुखहर्ता,
  ]
author:
  hi: समर्थ रामदास
  en: Samarth Ramdas
occasion:
  hi: गणेशोत्सव में सुबह-शाम और संकष्टी चतुर्थी पर सबसे पहले गाई जाने वाली मराठी आरती है।
  en: The Marathi aarti sung first, morning and evening, during Ganeshotsav and on Sankashti Chaturthi.
verses:
  - hi: |
      सुखकर्ता दुःखहर्ता वार्ता विघ्नाची।
      नुरवी पुरवी प्रेम कृपा जयाची।
      सर्वांगी सुंदर उटी शेंदुराची।
      कंठी झळके माळ मुक्ताफळांची ॥१॥
    roman: |
      Sukhkarta dukhharta varta vighnachi
      Nurvi purvi prem kripa jayachi
      Sarvangi sundar uti shendurachi
      Kanthi jhalke maal muktaphalanchi
    en: >-
      He brings joy and takes away sorrow. His grace leaves no word of any obstacle, and fills
      us with love. His whole body is beautifully anointed with vermilion, and a string of
      pearls gleams at his throat.
  - hi: |
      जय देव जय देव जय मंगलमूर्ती।
      दर्शनमात्रे मनकामना पुरती॥
    roman: |
      Jai Dev jai Dev jai Mangalmurti
      Darshanmatre mankamana purti
    en: >-
      Glory to you, Lord, glory to you, the very form of blessing. At the mere sight of you the
      heart's wishes are fulfilled.
  - hi: |
      रत्नखचित फरा तुज गौरीकुमरा।
      चंदनाची उटी कुंकुम केशरा।
      हिरेजडित मुकुट शोभतो बरा।
      रुणझुणती नूपुरे चरणी घागरिया ॥२॥
      जय देव जय देव जय मंगलमूर्ती।
      दर्शनमात्रे मनकामना पुरती॥
    roman: |
      Ratnakhachit phara tuj Gaurikumra
      Chandanachi uti kunkum keshara
      Hirejadit mukut shobhto bara
      Runjhunati nupure charani ghagariya
      Jai Dev jai Dev jai Mangalmurti
      Darshanmatre mankamana purti
    en: >-
      Yours is a jewelled crest, O son of Gauri, and sandal paste with kumkum and saffron. A
      crown set with diamonds becomes you well, and belled anklets tinkle at your feet.
  - hi: |
      लंबोदर पीतांबर फणिवरबंधना।
      सरळ सोंड वक्रतुंड त्रिनयना।
      दास रामाचा वाट पाहे सदना।
      संकटी पावावे, निर्वाणी रक्षावे,
      सुरवरवंदना ॥३॥
      जय देव जय देव जय मंगलमूर्ती।
      दर्शनमात्रे मनकामना पुरती॥
    roman: |
      Lambodar pitambar phanivarbandhana
      Saral sond Vakratund trinayana
      Daas Ramacha vaat pahe sadana
      Sankati pavave, nirvani rakshave
      Survarvandana
      Jai Dev jai Dev jai Mangalmurti
      Darshanmatre mankamana purti
    en: >-
      Great-bellied one, robed in yellow and girdled with the king of serpents, with straight
      trunk, curved face and three eyes: Ram's servant waits for you at home. Come to us in
      trouble and protect us at the last, you to whom the highest gods bow.
