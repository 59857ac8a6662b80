category: stotram
deity: krishna
language: sa
title:
  hi: अच्युताष्टकम्
  roman: Achyutashtakam
  en: Achyutashtakam
alternativeTitles: [Achyutam Keshavam Rama Narayanam, Achyuta Ashtakam, अच्युतं केशवं, अच्युताष्टक]
author:
  hi: आदि शंकराचार्य
  en: Adi Shankaracharya
occasion:
  hi: नित्य पूजा में, एकादशी को और जन्माष्टमी पर इसका पाठ किया जाता है।
  en: Recited in daily worship, on Ekadashi and on Janmashtami.
verses:
  - hi: |
      अच्युतं केशवं रामनारायणं
      कृष्णदामोदरं वासुदेवं हरिम्।
      श्रीधरं माधवं गोपिकावल्लभं
      जानकीनायकं रामचन्द्रं भजे ॥१॥
    roman: |
      Achyutam Keshavam Rama-Narayanam
      Krishna-Damodaram Vasudevam Harim
      Shridharam Madhavam gopika-vallabham
      Janaki-nayakam Ramachandram bhaje
    en: >-
      I worship Achyuta, Keshava, Rama, Narayana, Krishna, Damodara, Vasudeva, Hari; Shridhara,
      Madhava, the beloved of the gopis, and Ramachandra, the lord of Janaki.
  - hi: |
      अच्युतं केशवं सत्यभामाधवं
      माधवं श्रीधरं राधिकाराधितम्।
      इन्दिरामन्दिरं चेतसा सुन्दरं
      देवकीनन्दनं नन्दजं सन्दधे ॥२॥
    roman: |
      Achyutam Keshavam Satyabhama-dhavam
      Madhavam Shridharam Radhikaradhitam
      Indira-mandiram chetasa sundaram
      Devaki-nandanam Nandajam sandadhe
    en: >-
      I hold in my heart Achyuta, Keshava, the husband of Satyabhama; Madhava, Shridhara, adored by
      Radhika; the beautiful one in whom Lakshmi dwells, the joy of Devaki, the son of Nanda.
  - hi: |
      विष्णवे जिष्णवे शङ्खिने चक्रिणे
      रुक्मिणीरागिणे जानकीजानये।
      वल्लवी वल्लभायार्चितायात्मने
      कंसविध्वंसिने वंशिने ते नमः ॥३॥
    roman: |
      Vishnave jishnave shankhine chakrine
      Rukmini-ragine Janaki-janaye
      Vallavi vallabhayarchitayatmane
      Kamsa-vidhvamsine vamshine te namah
    en: >-
      I bow to you, Vishnu, the victorious, bearer of conch and discus, lover of Rukmini and husband
      of Janaki; beloved of the cowherd women, the worshipped one, the Self, destroyer of Kamsa and
      player of the flute.
  - hi: |
      कृष्ण गोविन्द हे राम नारायण
      श्रीपते वासुदेवाजित श्रीनिधे।
      अच्युतानन्त हे माधवाधोक्षज
      द्वारकानायक द्रौपदीरक्षक ॥४॥
    roman: |
      Krishna Govinda he Rama Narayana
      Shripate Vasudevajita Shrinidhe
      Achyutananta he Madhavadhokshaja
      Dvaraka-nayaka Draupadi-rakshaka
    en: >-
      O Krishna, Govinda, Rama, Narayana! Lord of Lakshmi, Vasudeva, unconquered one, treasury of
      splendour! O Achyuta, endless one, Madhava, beyond the senses! Lord of Dvaraka, protector of
      Draupadi!
  - hi: |
      राक्षसक्षोभितः सीतया शोभितो
      दण्डकारण्यभू पुण्यताकारणः।
      लक्ष्मणेनान्वितो वानरैः सेवितो-
      ऽगस्त्यसम्पूजितो राघवः पातु माम् ॥५॥
    roman: |
      Rakshasa-kshobhitah Sitaya shobhito
      Dandakaranya-bhu punyata-karanah
      Lakshmanenanvito vanaraih sevito
      Gastya-sampujito Raghavah patu mam
    en: >-
      Roused to anger by the demons and graced by Sita, he made the ground of the Dandaka forest
      holy. Attended by Lakshmana, served by the monkeys and honoured by Agastya, may Raghava
      protect me.
  - hi: |
      धेनुकारिष्टकानिष्टकृद् द्वेषिहा
      केशिहा कंसहृद्वंशिकावादकः।
      पूतनाकोपकः सूरजाखेलनो
      बालगोपालकः पातु मां सर्वदा ॥६॥
    roman: |
      Dhenukarishtakanishta-krid dveshiha
      Keshiha Kamsa-hrid-vamshika-vadakah
      Putana-kopakah Suraja-khelano
      Bala-Gopalakah patu mam sarvada
    en: >-
      The undoing of Dhenuka and Arishta, slayer of foes, slayer of Keshi and Kamsa, player of the
      flute, who turned his wrath on Putana and plays by the Yamuna, daughter of the Sun: may the
      child Gopala protect me always.
  - hi: |
      विद्युदुद्योतवत् प्रस्फुरद्वाससं
      प्रावृडम्भोदवत् प्रोल्लसद्विग्रहम्।
      वन्यया मालया शोभितोरःस्थलं
      लोहिताङ्घ्रिद्वयं वारिजाक्षं भजे ॥७॥
    roman: |
      Vidyud-udyotavat prasphurad-vasasam
      Pravrid-ambhodavat prollasad-vigraham
      Vanyaya malaya shobhitorah-sthalam
      Lohitanghri-dvayam varijaksham bhaje
    en: >-
      His robe gleams like a flash of lightning and his body shines like a monsoon cloud. A garland
      of forest flowers graces his chest, and his two feet are rosy. I worship the lotus-eyed Lord.
  - hi: |
      कुञ्चितैः कुन्तलैर्भ्राजमानाननं
      रत्नमौलिं लसत्कुण्डलं गण्डयोः।
      हारकेयूरकं कङ्कणप्रोज्ज्वलं
      किङ्किणीमञ्जुलं श्यामलं तं भजे ॥८॥
    roman: |
      Kunchitaih kuntalair-bhrajamaanaananam
      Ratna-maulim lasat-kundalam gandayoh
      Hara-keyurakam kankana-projjvalam
      Kinkini-manjulam shyamalam tam bhaje
    en: >-
      His face shines among curling locks; he wears a jewelled crown, and earrings glitter at his
      cheeks. He is bright with necklace, armlets and bracelets, and lovely with little bells. I
      worship that dark Lord.
  - heading: { hi: फलश्रुतिः, roman: Phalashrutih, en: Fruits of recitation }
    hi: |
      अच्युतस्याष्टकं यः पठेदिष्टदं
      प्रेमतः प्रत्यहं पूरुषः सस्पृहम्।
      वृत्ततः सुन्दरं कर्तृविश्वम्भरस्-
      तस्य वश्यो हरिर्जायते सत्वरम् ॥९॥
    roman: |
      Achyutasyashtakam yah pathed-ishtadam
      Prematah pratyaham poorushah saspriham
      Vrittatah sundaram kartri-vishvambharas
      Tasya vashyo Harir-jayate satvaram
    en: >-
      These eight verses to Achyuta are beautiful in metre and grant what is wished for. Whoever
      recites them each day with love and longing soon wins over Hari, the maker and sustainer of
      all.
