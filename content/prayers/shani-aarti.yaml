category: aarti
deity: shani
language: hi
title:
  hi: शनि आरती
  roman: Shani Aarti
  en: Shani Aarti
alternativeTitles:
  [
    Jai Jai Shri Shanidev,
    जय जय श्री शनिदेव,
    Shani Dev Aarti,
    Shani Dev Ki Aarti,
    Shanivar Aarti,
    शनि देव की आरती,
    शनिवार की आरती,
  ]
occasion:
  hi: शनिवार की संध्या, शनि अमावस्या और शनि जयंती पर गाई जाती है।
  en: Sung on Saturday evenings, on Shani Amavasya and on Shani Jayanti.
verses:
  - hi: |
      जय जय श्री शनिदेव,
      भक्तन हितकारी।
      सूरज के पुत्र प्रभु,
      छाया महतारी॥
    roman: |
      Jai jai Shri Shanidev
      Bhaktan hitkari
      Sooraj ke putra prabhu
      Chhaya mahtari
    en: >-
      Glory, glory to Shri Shanidev, who does good to his devotees. Lord, you are the son of the
      Sun, and Chhaya is your mother.
  - hi: |
      श्याम अंग वक्र दृष्टि,
      चतुर्भुजा धारी।
      नीलांबर धार नाथ,
      गज की असवारी ॥१॥
      जय जय श्री शनिदेव,
      भक्तन हितकारी॥
    roman: |
      Shyam ang vakra drishti
      Chaturbhuja dhari
      Neelambar dhaar nath
      Gaj ki asvari
      Jai jai Shri Shanidev
      Bhaktan hitkari
    en: >-
      Your body is dark, your glance is sidelong, and you have four arms. You wear blue robes,
      Lord, and ride upon an elephant.
  - hi: |
      क्रीट मुकुट शीश राजित,
      दिपत है लिलारी।
      मुक्तन की माला गले,
      शोभित बलिहारी ॥२॥
      जय जय श्री शनिदेव,
      भक्तन हितकारी॥
    roman: |
      Kreet mukut sheesh raajit
      Dipat hai lilari
      Muktan ki mala gale
      Shobhit balihari
      Jai jai Shri Shanidev
      Bhaktan hitkari
    en: >-
      A crested crown shines on your head, and your brow is aglow. A string of pearls graces
      your neck; I give myself up to you.
  - hi: |
      मोदक मिष्ठान पान,
      चढ़त हैं सुपारी।
      लोहा तिल तेल उड़द,
      महिषी अति प्यारी ॥३॥
      जय जय श्री शनिदेव,
      भक्तन हितकारी॥
    roman: |
      Modak mishthan paan
      Chadhat hain supari
      Loha til tel udad
      Mahishi ati pyari
      Jai jai Shri Shanidev
      Bhaktan hitkari
    en: >-
      Modaks, sweets, betel leaves and areca nuts are offered to you. Iron, sesame, oil, black
      gram and the buffalo are very dear to you.
  - hi: |
      देव दनुज ऋषि मुनि,
      सुमिरत नर नारी।
      विश्वनाथ धरत ध्यान,
      शरण हैं तुम्हारी ॥४॥
      जय जय श्री शनिदेव,
      भक्तन हितकारी॥
    roman: |
      Dev danuj rishi muni
      Sumirat nar nari
      Vishwanath dharat dhyan
      Sharan hain tumhari
      Jai jai Shri Shanidev
      Bhaktan hitkari
    en: >-
      Gods and demons, seers and sages, men and women all remember you. Vishwanath meditates on
      you; we take refuge in you.
