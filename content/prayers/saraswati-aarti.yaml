category: aarti
deity: saraswati
language: hi
title:
  hi: सरस्वती आरती
  roman: Saraswati Aarti
  en: Saraswati Aarti
alternativeTitles:
  [
    Jai Saraswati Mata,
    जय सरस्वती माता,
    Om Jai Saraswati Mata,
    Saraswati Mata Ki Aarti,
    Basant Panchami Aarti,
    सरस्वती माता की आरती,
    ॐ जय सरस्वती माता,
  ]
occasion:
  hi: वसंत पंचमी, सरस्वती-पूजा और विद्यारंभ के अवसर पर गाई जाती है।
  en: Sung on Vasant Panchami, at Saraswati Puja and when studies begin.
verses:
  - hi: |
      जय सरस्वती माता,
      मैया जय सरस्वती माता।
      सद्गुण वैभवशालिनि,
      त्रिभुवन विख्याता॥
      जय सरस्वती माता॥
    roman: |
      Jai Saraswati Mata
      Maiya jai Saraswati Mata
      Sadgun vaibhavshalini
      Tribhuvan vikhyata
      Jai Saraswati Mata
    en: >-
      Glory to Mother Saraswati; Mother, glory to you. Rich in virtue and splendour, you are
      renowned in the three worlds.
  - hi: |
      चंद्रवदनि पद्मासिनि,
      द्युति मंगलकारी।
      सोहे हंस-सवारी,
      अतुल तेजधारी ॥१॥
      जय सरस्वती माता॥
    roman: |
      Chandravadani padmasini
      Dyuti mangalkari
      Sohe hans-savari
      Atul tejdhari
      Jai Saraswati Mata
    en: >-
      Your face is like the moon, your seat is a lotus, and your radiance brings blessing. You
      are lovely riding the swan, and your brilliance has no equal.
  - hi: |
      बाएँ कर में वीणा,
      दूजे कर माला।
      शीश मुकुट-मणि सोहे,
      गले मोतियन माला ॥२॥
      जय सरस्वती माता॥
    roman: |
      Baayen kar mein veena
      Dooje kar mala
      Sheesh mukut-mani sohe
      Gale motiyan mala
      Jai Saraswati Mata
    en: >-
      In your left hand is the veena, and in the other a rosary. A jewelled crown graces your
      head, and a string of pearls your neck.
  - hi: |
      देव शरण में आए,
      उनका उद्धार किया।
      पैठि मंथरा दासी,
      असुर-संहार किया ॥३॥
      जय सरस्वती माता॥
    roman: |
      Dev sharan mein aaye
      Unka uddhar kiya
      Paithi Manthara dasi
      Asur-sanhar kiya
      Jai Saraswati Mata
    en: >-
      The gods came to you for refuge, and you delivered them. Entering the mind of the maid
      Manthara, you brought about the destruction of the demons.
  - hi: |
      वेद-ज्ञान-प्रदायिनि,
      बुद्धि-प्रकाश करो।
      मोहाज्ञान तिमिर का,
      सत्वर नाश करो ॥४॥
      जय सरस्वती माता॥
    roman: |
      Ved-gyan-pradayini
      Buddhi-prakash karo
      Mohagyan timir ka
      Satvar naash karo
      Jai Saraswati Mata
    en: >-
      Giver of the knowledge of the Vedas, enlighten our minds. Swiftly destroy the darkness of
      delusion and ignorance.
  - hi: |
      धूप दीप फल मेवा,
      पूजा स्वीकार करो।
      ज्ञान-चक्षु दे माता,
      सब गुण-ज्ञान भरो ॥५॥
      जय सरस्वती माता॥
    roman: |
      Dhoop deep phal meva
      Pooja sweekar karo
      Gyan-chakshu de Mata
      Sab gun-gyan bharo
      Jai Saraswati Mata
    en: >-
      Accept our worship of incense, lamps, and fruits fresh and dried. Give us the eye of
      wisdom, Mother, and fill us with all virtue and knowledge.
  - hi: |
      माँ सरस्वती की आरती,
      जो कोई जन गावे।
      हितकारी सुखकारी,
      ज्ञान-भक्ति पावे ॥६॥
      जय सरस्वती माता॥
    roman: |
      Maa Saraswati ki aarti
      Jo koi jan gaave
      Hitkari sukhkari
      Gyan-bhakti paave
      Jai Saraswati Mata
    en: >-
      Whoever sings this aarti of Mother Saraswati gains the knowledge and devotion that bring
      well-being and joy.
