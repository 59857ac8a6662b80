category: aarti
deity: shiv
language: hi
title:
  hi: शिव आरती
  roman: Shiv Aarti
  en: Shiv Aarti
alternativeTitles:
  [
    Om Jai Shiv Omkara,
    ॐ जय शिव ओंकारा,
    Jai Shiv Omkara,
    Shiva Aarti,
    Shankar Ji Ki Aarti,
    Mahadev Aarti,
    शिव जी की आरती,
    महादेव आरती,
  ]
author:
  hi: शिवानंद स्वामी
  en: Shivanand Swami
occasion:
  hi: शिव-पूजा के अंत में, विशेषकर सोमवार, प्रदोष, सावन और महाशिवरात्रि पर गाई जाती है।
  en: Sung at the close of Shiv's worship, especially on Mondays, Pradosh and Maha Shivratri and in the month of Sawan.
verses:
  - hi: |
      ॐ जय शिव ओंकारा,
      भज शिव ओंकारा।
      ब्रह्मा विष्णु सदाशिव,
      अर्धांगी धारा॥
      ॐ जय शिव ओंकारा॥
    roman: |
      Om jai Shiv Omkara
      Bhaj Shiv Omkara
      Brahma Vishnu Sadashiv
      Ardhangi dhara
      Om jai Shiv Omkara
    en: >-
      Om, glory to Shiv, who is the sound Om; worship Shiv, who is the sound Om. He is Brahma,
      Vishnu and Sadashiv, and bears his consort as half of himself.
  - hi: |
      एकानन चतुरानन,
      पंचानन राजै।
      हंसासन गरुड़ासन,
      वृषवाहन साजै ॥१॥
      ॐ जय शिव ओंकारा॥
    roman: |
      Ekanan chaturanan
      Panchanan raajai
      Hansasan Garudasan
      Vrishvahan saajai
      Om jai Shiv Omkara
    en: >-
      He shines with one face, with four faces and with five. He is splendid seated on the swan,
      seated on Garud and riding the bull.
  - hi: |
      दो भुज चारु चतुर्भुज,
      दशभुज अति सोहै।
      तीनों रूप निरखते,
      त्रिभुवन-जन मोहै ॥२॥
      ॐ जय शिव ओंकारा॥
    roman: |
      Do bhuj charu chaturbhuj
      Dashbhuj ati sohai
      Teenon roop nirakhte
      Tribhuvan-jan mohai
      Om jai Shiv Omkara
    en: >-
      With two graceful arms, with four arms and with ten, he is most beautiful. Beholding these
      three forms, the people of the three worlds are enchanted.
  - hi: |
      अक्षमाला वनमाला,
      रुंडमाला धारी।
      त्रिपुरारी कंसारी,
      करमाला धारी ॥३॥
      ॐ जय शिव ओंकारा॥
    roman: |
      Akshamala vanmala
      Rundmala dhari
      Tripurari Kansari
      Karmala dhari
      Om jai Shiv Omkara
    en: >-
      He wears the string of beads, the garland of forest flowers and the garland of skulls. He
      is the foe of Tripur, the foe of Kans, and the one who holds the rosary in his hand.
  - hi: |
      श्वेतांबर पीतांबर,
      बाघंबर अंगे।
      सनकादिक गरुड़ादिक,
      भूतादिक संगे ॥४॥
      ॐ जय शिव ओंकारा॥
    roman: |
      Shwetambar pitambar
      Baghambar ange
      Sanakadik Garudadik
      Bhootadik sange
      Om jai Shiv Omkara
    en: >-
      On his body are white robes, yellow robes and the tiger skin. With him are Sanak and the
      sages, Garud and the attendants, and the hosts of spirits.
  - hi: |
      कर मध्ये सुकमंडलु,
      चक्र शूलधारी।
      सुखकारी दुखहारी,
      जग-पालनकारी ॥५॥
      ॐ जय शिव ओंकारा॥
    roman: |
      Kar madhye sukamandalu
      Chakra shooldhari
      Sukhkari dukhhari
      Jag-palankari
      Om jai Shiv Omkara
    en: >-
      In his hands he holds the fine water pot, the discus and the trident. He brings joy, takes
      away sorrow and sustains the world.
  - hi: |
      ब्रह्मा विष्णु सदाशिव,
      जानत अविवेका।
      प्रणवाक्षर में शोभित,
      ये तीनों एका ॥६॥
      ॐ जय शिव ओंकारा॥
    roman: |
      Brahma Vishnu Sadashiv
      Jaanat aviveka
      Pranavakshar mein shobhit
      Ye teenon eka
      Om jai Shiv Omkara
    en: >-
      Only the undiscerning take Brahma, Vishnu and Sadashiv to be separate. Shining in the
      syllable Om, these three are one.
  - hi: |
      त्रिगुण स्वामि की आरति,
      जो कोइ नर गावै।
      भनत शिवानंद स्वामी,
      मनवांछित पावै ॥७॥
      ॐ जय शिव ओंकारा॥
    roman: |
      Trigun swami ki aarti
      Jo koi nar gaavai
      Bhanat Shivanand Swami
      Manvanchhit paavai
      Om jai Shiv Omkara
    en: >-
      Whoever sings this aarti of the Lord of the three qualities of nature, says Shivanand
      Swami, gains what the heart desires.
