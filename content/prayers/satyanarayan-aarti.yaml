category: aarti
deity: vishnu
language: hi
title:
  hi: सत्यनारायण आरती
  roman: Satyanarayan Aarti
  en: Satyanarayan Aarti
alternativeTitles:
  [
    Jai Lakshmi Ramana,
    जय लक्ष्मीरमणा,
    Om Jai Lakshmi Ramana,
    Jai Laxmi Ramna,
    Satyanarayan Katha Aarti,
    सत्यनारायण जी की आरती,
    जय लक्ष्मी रमणा,
  ]
occasion:
  hi: सत्यनारायण कथा के अंत में, विशेषकर पूर्णिमा को गाई जाती है।
  en: Sung at the end of the Satyanarayan Katha, especially on the day of the full moon.
verses:
  - hi: |
      जय लक्ष्मीरमणा,
      श्री लक्ष्मीरमणा।
      सत्यनारायण स्वामी,
      जन-पातक-हरणा॥
      जय लक्ष्मीरमणा॥
    roman: |
      Jai Lakshmi Ramana
      Shri Lakshmi Ramana
      Satyanarayan swami
      Jan-paatak-harana
      Jai Lakshmi Ramana
    en: >-
      Glory to the beloved of Lakshmi, the blessed beloved of Lakshmi: Lord Satyanarayan, who
      takes away the sins of his people.
  - hi: |
      रत्नजटित सिंहासन,
      अद्भुत छबि राजै।
      नारद करत निराजन,
      घंटा ध्वनि बाजै ॥१॥
      जय लक्ष्मीरमणा॥
    roman: |
      Ratnajatit sinhasan
      Adbhut chhabi raajai
      Narad karat nirajan
      Ghanta dhwani baajai
      Jai Lakshmi Ramana
    en: >-
      On a throne set with jewels your wondrous beauty shines. Narad waves the lamp before you,
      and the bells ring out.
  - hi: |
      प्रकट भए कलि कारण,
      द्विज को दरस दियो।
      बूढ़े ब्राह्मण बनकर,
      कंचन-महल कियो ॥२॥
      जय लक्ष्मीरमणा॥
    roman: |
      Prakat bhaye kali kaaran
      Dwij ko daras diyo
      Boodhe brahman bankar
      Kanchan-mahal kiyo
      Jai Lakshmi Ramana
    en: >-
      You appeared for the sake of the Kali age and showed yourself to a brahmin. Coming as an
      aged brahmin, you made his home a palace of gold.
  - hi: |
      दुर्बल भील कठारो,
      जिन पर कृपा करी।
      चंद्रचूड़ एक राजा,
      जिनकी बिपति हरी ॥३॥
      जय लक्ष्मीरमणा॥
    roman: |
      Durbal Bheel katharo
      Jin par kripa kari
      Chandrachood ek raja
      Jinki bipati hari
      Jai Lakshmi Ramana
    en: >-
      There was a poor Bhil woodcutter, to whom you showed your grace, and a king named
      Chandrachud, whose misfortune you took away.
  - hi: |
      वैश्य मनोरथ पायो,
      श्रद्धा तज दीन्हीं।
      सो फल भोग्यो प्रभुजी,
      फिर अस्तुति कीन्हीं ॥४॥
      जय लक्ष्मीरमणा॥
    roman: |
      Vaishya manorath payo
      Shraddha taj dinhin
      So phal bhogyo Prabhuji
      Phir astuti kinhin
      Jai Lakshmi Ramana
    en: >-
      A merchant gained his wish and then gave up his faith. He suffered the fruit of it, Lord,
      and praised you once again.
  - hi: |
      भाव-भक्ति के कारण,
      छिन-छिन रूप धर्यो।
      श्रद्धा धारण कीनी,
      तिनको काज सर्यो ॥५॥
      जय लक्ष्मीरमणा॥
    roman: |
      Bhav-bhakti ke kaaran
      Chhin-chhin roop dharyo
      Shraddha dharan keeni
      Tinko kaaj saryo
      Jai Lakshmi Ramana
    en: >-
      For the sake of love and devotion you took form again and again. Those who held to their
      faith saw their purpose fulfilled.
  - hi: |
      ग्वाल-बाल सँग राजा,
      वन में भक्ति करी।
      मनवांछित फल दीन्हों,
      दीनदयालु हरी ॥६॥
      जय लक्ष्मीरमणा॥
    roman: |
      Gwal-baal sang raja
      Van mein bhakti kari
      Manvanchhit phal dinhon
      Deendayalu Hari
      Jai Lakshmi Ramana
    en: >-
      A king worshipped you in the forest with the cowherd boys. You gave him what his heart
      desired, O Hari, merciful to the lowly.
  - hi: |
      चढ़त प्रसाद सवायो,
      कदलीफल मेवा।
      धूप-दीप-तुलसी से,
      राजी सत्यदेवा ॥७॥
      जय लक्ष्मीरमणा॥
    roman: |
      Chadhat prasad savayo
      Kadliphal meva
      Dhoop-deep-tulsi se
      Raaji Satyadeva
      Jai Lakshmi Ramana
    en: >-
      Prasad is offered, a measure and a quarter, with bananas and dried fruits. The Lord of
      truth is pleased with incense, a lamp and tulsi.
  - hi: |
      सत्यनारायण जी की आरति,
      जो कोइ नर गावै।
      तन-मन-सुख-संपति,
      मनवांछित फल पावै ॥८॥
      जय लक्ष्मीरमणा॥
    roman: |
      Satyanarayan ji ki aarti
      Jo koi nar gaavai
      Tan-man-sukh-sampati
      Manvanchhit phal paavai
      Jai Lakshmi Ramana
    en: >-
      Whoever sings this aarti of Satyanarayan gains well-being of body and mind, wealth, and
      what the heart desires.
