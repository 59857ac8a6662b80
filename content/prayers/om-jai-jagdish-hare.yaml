category: aarti
deity: vishnu
language: hi
title:
  hi: ॐ जय जगदीश हरे
  roman: Om Jai Jagdish Hare
  en: Om Jai Jagdish Hare
alternativeTitles: [Vishnu Aarti, Jagdish Aarti, Om Jay Jagadish Hare, विष्णु आरती, जगदीश जी की आरती, ओम जय जगदीश हरे]
author:
  hi: पं. श्रद्धाराम फिल्लौरी
  en: Pandit Shraddharam Phillauri
occasion:
  hi: सुबह-शाम की पूजा और हर शुभ अनुष्ठान के अंत में, विशेषकर गुरुवार और एकादशी को गाई जाती है।
  en: Sung at the close of morning and evening worship and of any ceremony, especially on Thursdays and Ekadashi.
verses:
  - hi: |
      ॐ जय जगदीश हरे,
      स्वामी जय जगदीश हरे।
      भक्त जनों के संकट,
      दास जनों के संकट,
      क्षण में दूर करे॥
      ॐ जय जगदीश हरे॥
    roman: |
      Om jai Jagdish Hare
      Swami jai Jagdish Hare
      Bhakt janon ke sankat
      Daas janon ke sankat
      Kshan mein door kare
      Om jai Jagdish Hare
    en: >-
      Om, glory to Hari, Lord of the world; glory to you, Master. The troubles of your devotees,
      the troubles of your servants, you remove in an instant.
  - hi: |
      जो ध्यावे फल पावे,
      दुख बिनसे मन का,
      स्वामी दुख बिनसे मन का।
      सुख संपति घर आवे,
      सुख संपति घर आवे,
      कष्ट मिटे तन का ॥१॥
      ॐ जय जगदीश हरे॥
    roman: |
      Jo dhyave phal paave
      Dukh binse man ka
      Swami dukh binse man ka
      Sukh sampati ghar aave
      Sukh sampati ghar aave
      Kasht mite tan ka
      Om jai Jagdish Hare
    en: >-
      Whoever meditates on you gains the fruit, and the sorrow of the mind is ended. Happiness
      and plenty come to the home, and the pain of the body passes away.
  - hi: |
      मात-पिता तुम मेरे,
      शरण गहूँ किसकी,
      स्वामी शरण गहूँ मैं किसकी।
      तुम बिन और न दूजा,
      तुम बिन और न दूजा,
      आस करूँ मैं जिसकी ॥२॥
      ॐ जय जगदीश हरे॥
    roman: |
      Maat-pita tum mere
      Sharan gahoon kiski
      Swami sharan gahoon main kiski
      Tum bin aur na dooja
      Tum bin aur na dooja
      Aas karoon main jiski
      Om jai Jagdish Hare
    en: >-
      You are my mother and my father; in whom else shall I take refuge, Master? Besides you
      there is no other in whom I could hope.
  - hi: |
      तुम पूरण परमात्मा,
      तुम अंतर्यामी,
      स्वामी तुम अंतर्यामी।
      पारब्रह्म परमेश्वर,
      पारब्रह्म परमेश्वर,
      तुम सबके स्वामी ॥३॥
      ॐ जय जगदीश हरे॥
    roman: |
      Tum pooran Parmatma
      Tum antaryami
      Swami tum antaryami
      Paarbrahm Parmeshwar
      Paarbrahm Parmeshwar
      Tum sabke swami
      Om jai Jagdish Hare
    en: >-
      You are the perfect, supreme Self, the one who knows every heart. Highest Brahman, supreme
      God, you are the master of all.
  - hi: |
      तुम करुणा के सागर,
      तुम पालनकर्ता,
      स्वामी तुम पालनकर्ता।
      मैं मूरख खल कामी,
      मैं सेवक तुम स्वामी,
      कृपा करो भर्ता ॥४॥
      ॐ जय जगदीश हरे॥
    roman: |
      Tum karuna ke sagar
      Tum palankarta
      Swami tum palankarta
      Main moorakh khal kaami
      Main sevak tum swami
      Kripa karo bharta
      Om jai Jagdish Hare
    en: >-
      You are an ocean of compassion, the one who sustains us. I am foolish, wayward and full of
      desire; I am the servant and you the master. Show me grace, my protector.
  - hi: |
      तुम हो एक अगोचर,
      सबके प्राणपति,
      स्वामी सबके प्राणपति।
      किस विधि मिलूँ दयामय,
      किस विधि मिलूँ दयामय,
      तुमको मैं कुमति ॥५॥
      ॐ जय जगदीश हरे॥
    roman: |
      Tum ho ek agochar
      Sabke pranpati
      Swami sabke pranpati
      Kis vidhi miloon dayamay
      Kis vidhi miloon dayamay
      Tumko main kumati
      Om jai Jagdish Hare
    en: >-
      You are the One, beyond the senses, the lord of every life. Merciful one, how shall I, so
      poor in understanding, come to you?
  - hi: |
      दीनबंधु दुखहर्ता,
      ठाकुर तुम मेरे,
      स्वामी रक्षक तुम मेरे।
      अपने हाथ उठाओ,
      अपनी शरण लगाओ,
      द्वार पड़ा तेरे ॥६॥
      ॐ जय जगदीश हरे॥
    roman: |
      Deenbandhu dukhharta
      Thakur tum mere
      Swami rakshak tum mere
      Apne haath uthao
      Apni sharan lagao
      Dwar pada tere
      Om jai Jagdish Hare
    en: >-
      Friend of the lowly, remover of sorrow, you are my Lord and my guardian. Raise your hands
      in blessing and take me into your shelter; I lie at your door.
  - hi: |
      विषय-विकार मिटाओ,
      पाप हरो देवा,
      स्वामी पाप हरो देवा।
      श्रद्धा-भक्ति बढ़ाओ,
      श्रद्धा-भक्ति बढ़ाओ,
      संतन की सेवा ॥७॥
      ॐ जय जगदीश हरे॥
    roman: |
      Vishay-vikar mitao
      Paap haro Deva
      Swami paap haro Deva
      Shraddha-bhakti badhao
      Shraddha-bhakti badhao
      Santan ki seva
      Om jai Jagdish Hare
    en: >-
      Wipe away my cravings and failings, and take away my sins, O God. Increase my faith, my
      devotion and my service of the saints.
