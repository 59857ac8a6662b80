category: stotram
deity: navagraha
language: sa
title:
  hi: नवग्रह स्तोत्रम्
  roman: Navagraha Stotram
  en: Navagraha Stotram
alternativeTitles: [Japa Kusuma Sankasham, Navgrah Stotra, जपाकुसुमसंकाशं, नवग्रह स्तोत्र]
author:
  hi: महर्षि वेदव्यास
  en: Maharshi Vedavyasa
occasion:
  hi: नवग्रहों की शान्ति के लिए प्रतिदिन प्रातः और ग्रह पूजा में इसका पाठ किया जाता है।
  en: Recited each morning and in the worship of the nine planets, to ask for their favour.
verses:
  - heading: { hi: सूर्यः, roman: Suryah, en: The Sun }
    hi: |
      जपाकुसुमसङ्काशं काश्यपेयं महाद्युतिम्।
      तमोऽरिं सर्वपापघ्नं प्रणतोऽस्मि दिवाकरम् ॥१॥
    roman: |
      Japa-kusuma-sankasham Kashyapeyam maha-dyutim
      Tamorim sarva-papaghnam pranatosmi Divakaram
    en: >-
      I bow to the Sun, maker of day, red as the hibiscus flower, the son of Kashyapa, great in
      splendour, the foe of darkness and destroyer of all sin.
  - heading: { hi: चन्द्रः, roman: Chandrah, en: The Moon }
    hi: |
      दधिशङ्खतुषाराभं क्षीरोदार्णवसम्भवम्।
      नमामि शशिनं सोमं शम्भोर्मुकुटभूषणम् ॥२॥
    roman: |
      Dadhi-shankha-tusharabham kshirodarnava-sambhavam
      Namami Shashinam Somam Shambhor-mukuta-bhushanam
    en: >-
      I bow to Soma, the Moon, white as curd, conch and snow, who rose from the ocean of milk and
      adorns the crown of Shambhu.
  - heading: { hi: मङ्गलः, roman: Mangalah, en: Mars }
    hi: |
      धरणीगर्भसम्भूतं विद्युत्कान्तिसमप्रभम्।
      कुमारं शक्तिहस्तं तं मङ्गलं प्रणमाम्यहम् ॥३॥
    roman: |
      Dharani-garbha-sambhutam vidyut-kanti-sama-prabham
      Kumaram shakti-hastam tam Mangalam pranamamyaham
    en: >-
      I bow to Mangala, born from the womb of the Earth, bright as lightning, the youth who holds a
      spear in his hand.
  - heading: { hi: बुधः, roman: Budhah, en: Mercury }
    hi: |
      प्रियङ्गुकलिकाश्यामं रूपेणाप्रतिमं बुधम्।
      सौम्यं सौम्यगुणोपेतं तं बुधं प्रणमाम्यहम् ॥४॥
    roman: |
      Priyangu-kalika-shyamam rupenapratimam budham
      Saumyam saumya-gunopetam tam Budham pranamamyaham
    en: >-
      I bow to Budha, dark as the priyangu bud, matchless in beauty and wise, the son of the Moon,
      full of gentle virtues.
  - heading: { hi: बृहस्पतिः, roman: Brihaspatih, en: Jupiter }
    hi: |
      देवानां च ऋषीणां च गुरुं काञ्चनसन्निभम्।
      बुद्धिभूतं त्रिलोकेशं तं नमामि बृहस्पतिम् ॥५॥
    roman: |
      Devanam cha rishinam cha gurum kanchana-sannibham
      Buddhi-bhutam trilokesham tam namami Brihaspatim
    en: >-
      I bow to Brihaspati, teacher of the gods and the seers, who shines like gold, wisdom embodied,
      lord of the three worlds.
  - heading: { hi: शुक्रः, roman: Shukrah, en: Venus }
    hi: |
      हिमकुन्दमृणालाभं दैत्यानां परमं गुरुम्।
      सर्वशास्त्रप्रवक्तारं भार्गवं प्रणमाम्यहम् ॥६॥
    roman: |
      Hima-kunda-mrinalabham daityanam paramam gurum
      Sarva-shastra-pravaktaram Bhargavam pranamamyaham
    en: >-
      I bow to Shukra, son of Bhrigu, white as snow, jasmine and the lotus stem, supreme teacher of
      the demons, who expounds all the scriptures.
  - heading: { hi: शनिः, roman: Shanih, en: Saturn }
    hi: |
      नीलाञ्जनसमाभासं रविपुत्रं यमाग्रजम्।
      छायामार्तण्डसम्भूतं तं नमामि शनैश्चरम् ॥७॥
    roman: |
      Nilanjana-samabhasam Ravi-putram Yamagrajam
      Chhaya-Martanda-sambhutam tam namami Shanaishcharam
    en: >-
      I bow to slow-moving Shani, dark as blue collyrium, son of the Sun and elder brother of Yama,
      born of Chhaya and Martanda.
  - heading: { hi: राहुः, roman: Rahuh, en: Rahu }
    hi: |
      अर्धकायं महावीर्यं चन्द्रादित्यविमर्दनम्।
      सिंहिकागर्भसम्भूतं तं राहुं प्रणमाम्यहम् ॥८॥
    roman: |
      Ardha-kayam maha-viryam Chandraditya-vimardanam
      Simhika-garbha-sambhutam tam Rahum pranamamyaham
    en: >-
      I bow to Rahu, half-bodied and of great strength, who overpowers the Moon and the Sun, born
      from the womb of Simhika.
  - heading: { hi: केतुः, roman: Ketuh, en: Ketu }
    hi: |
      पलाशपुष्पसङ्काशं तारकाग्रहमस्तकम्।
      रौद्रं रौद्रात्मकं घोरं तं केतुं प्रणमाम्यहम् ॥९॥
    roman: |
      Palasha-pushpa-sankasham taraka-graha-mastakam
      Raudram raudratmakam ghoram tam Ketum pranamamyaham
    en: >-
      I bow to Ketu, red as the palasha flower, at the head of the stars and planets, fierce,
      wrathful by nature and terrible.
  - heading: { hi: फलश्रुतिः, roman: Phalashrutih, en: Fruits of recitation }
    hi: |
      इति व्यासमुखोद्गीतं यः पठेत्सुसमाहितः।
      दिवा वा यदि वा रात्रौ विघ्नशान्तिर्भविष्यति ॥१०॥
    roman: |
      Iti Vyasa-mukhodgitam yah pathet-susamahitah
      Diva va yadi va ratrau vighna-shantir-bhavishyati
    en: >-
      For whoever recites this hymn, sung by Vyasa, with a collected mind, by day or by night,
      obstacles will be stilled.
  - hi: |
      नरनारीनृपाणां च भवेद्दुःस्वप्ननाशनम्।
      ऐश्वर्यमतुलं तेषामारोग्यं पुष्टिवर्धनम् ॥११॥
    roman: |
      Nara-nari-nripanam cha bhaved-duhsvapna-nashanam
      Aishvaryam-atulam tesham-arogyam pushti-vardhanam
    en: >-
      For men, women and kings it puts an end to bad dreams. Theirs will be matchless prosperity,
      health and growing strength.
  - hi: |
      ग्रहनक्षत्रजाः पीडास्तस्कराग्निसमुद्भवाः।
      ताः सर्वाः प्रशमं यान्ति
      व्यासो ब्रूते न संशयः ॥१२॥
    roman: |
      Graha-nakshatrajah pidas-taskaragni-samudbhavah
      Tah sarvah prashamam yanti
      Vyaso broote na samshayah
    en: >-
      Afflictions that come from the planets and stars, and those that arise from thieves and fire,
      are all laid to rest. So says Vyasa, and there is no doubt of it.
