category: aarti
deity: hanuman
language: hi
title:
  hi: हनुमान आरती
  roman: Hanuman Aarti
  en: Hanuman Aarti
alternativeTitles:
  [
    Aarti Kijai Hanuman Lala Ki,
    आरती कीजै हनुमान लला की,
    Aarti Kije Hanuman Lala Ki,
    Hanuman Ji Ki Aarti,
    Bajrangbali Aarti,
    हनुमान जी की आरती,
    बजरंगबली की आरती,
  ]
occasion:
  hi: मंगलवार, शनिवार और हनुमान जयंती पर, प्रायः हनुमान चालीसा या सुंदरकांड के बाद गाई जाती है।
  en: Sung on Tuesdays, Saturdays and Hanuman Jayanti, often after the Hanuman Chalisa or the Sundarkand.
verses:
  - hi: |
      आरती कीजै हनुमान लला की।
      दुष्टदलन रघुनाथ कला की॥
    roman: |
      Aarti kijai Hanuman lala ki
      Dushtdalan Raghunath kala ki
    en: >-
      Offer the aarti of beloved Hanuman, who crushes the wicked and embodies the power of
      Raghunath.
  - hi: |
      जाके बल से गिरिवर काँपै।
      रोग दोष जाके निकट न झाँपै॥
      अंजनिपुत्र महा बलदाई।
      संतन के प्रभु सदा सहाई ॥१॥
      आरती कीजै हनुमान लला की॥
    roman: |
      Jaake bal se girivar kaanpai
      Rog dosh jaake nikat na jhaanpai
      Anjaniputra maha baldai
      Santan ke prabhu sada sahaai
      Aarti kijai Hanuman lala ki
    en: >-
      Great mountains tremble at his strength; sickness and evil do not come near him. The son
      of Anjani, giver of great strength, is the lord who always helps the saints.
  - hi: |
      दे बीरा रघुनाथ पठाए।
      लंका जारि सीय सुधि लाए॥
      लंका सो कोट समुद्र सी खाई।
      जात पवनसुत बार न लाई ॥२॥
      आरती कीजै हनुमान लला की॥
    roman: |
      De beera Raghunath pathaye
      Lanka jaari Seeya sudhi laaye
      Lanka so kot samudra si khaai
      Jaat Pavansut baar na laai
      Aarti kijai Hanuman lala ki
    en: >-
      Raghunath gave him the charge and sent him forth; he burnt Lanka and brought back news of
      Sita. Though the fortress was Lanka and its moat the ocean, the son of the Wind lost no
      time in going.
  - hi: |
      लंका जारि असुर संहारे।
      सीताराम जी के काज सँवारे॥
      लक्ष्मण मूर्छित पड़े सकारे।
      आनि सजीवन प्रान उबारे ॥३॥
      आरती कीजै हनुमान लला की॥
    roman: |
      Lanka jaari asur sanhare
      Sitaram ji ke kaaj sanvare
      Lakshman moorchhit pade sakare
      Aani sajeevan pran ubare
      Aarti kijai Hanuman lala ki
    en: >-
      He burnt Lanka, destroyed the demons and accomplished the work of Sita and Ram. When
      Lakshman lay senseless, he brought the life-giving herb by daybreak and saved his life.
  - hi: |
      पैठि पताल तोरि जम-कारे।
      अहिरावन की भुजा उखारे॥
      बाएँ भुजा असुरदल मारे।
      दहिने भुजा संतजन तारे ॥४॥
      आरती कीजै हनुमान लला की॥
    roman: |
      Paithi pataal tori Jam-kaare
      Ahiravan ki bhuja ukhare
      Baayen bhuja asurdal maare
      Dahine bhuja santjan taare
      Aarti kijai Hanuman lala ki
    en: >-
      Entering the world below, he broke open the prison of death and tore off the arms of
      Ahiravan. With his left arm he slew the demon host, and with his right he delivered the
      saints.
  - hi: |
      सुर नर मुनि आरती उतारे।
      जय जय जय हनुमान उचारे॥
      कंचन थार कपूर लौ छाई।
      आरति करत अंजना माई ॥५॥
      आरती कीजै हनुमान लला की॥
    roman: |
      Sur nar muni aarti utare
      Jai jai jai Hanuman uchare
      Kanchan thaar kapoor lau chhaai
      Aarti karat Anjana maai
      Aarti kijai Hanuman lala ki
    en: >-
      Gods, mortals and sages offer his aarti, crying, “Glory, glory, glory to Hanuman.” The
      camphor flame spreads over a golden platter as Mother Anjana offers the aarti.
  - hi: |
      जो हनुमान जी की आरति गावै।
      बसि बैकुंठ परम पद पावै ॥६॥
      आरती कीजै हनुमान लला की॥
    roman: |
      Jo Hanuman ji ki aarti gaavai
      Basi Baikunth param pad paavai
      Aarti kijai Hanuman lala ki
    en: >-
      Whoever sings the aarti of Hanuman dwells in Vaikunth and attains the highest state.
