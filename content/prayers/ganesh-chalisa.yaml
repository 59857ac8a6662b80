category: chalisa
deity: ganesh
language: hi
title:
  hi: श्री गणेश चालीसा
  roman: Shri Ganesh Chalisa
  en: Ganesh Chalisa
alternativeTitles: [Jai Ganpati Sadgun Sadan, जय गणपति सद्गुण सदन, Ganpati Chalisa, गणपति चालीसा, Ganesha Chalisa]
author:
  hi: रामसुंदर प्रभुदास
  en: Ramsundar Prabhudas
occasion:
  hi: इसका पाठ बुधवार, गणेश चतुर्थी और किसी नए कार्य के आरंभ में किया जाता है।
  en: Recited on Wednesdays, on Ganesh Chaturthi and before any new undertaking.
verses:
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      जय गणपति सद्गुण सदन
      कविवर बदन कृपाल।
      विघ्न हरण मंगल करण
      जय जय गिरिजालाल॥
    roman: |
      Jai Ganpati sadgun sadan
      Kavivar badan kripal
      Vighna haran mangal karan
      Jai jai Girijalal
    en: >-
      Victory to Ganpati, home of every virtue, best of poets, gracious of face. Remover of
      obstacles and bringer of blessings, victory, victory to you, beloved son of Girija.
  - heading: { hi: चौपाई, roman: Chaupai, en: Chaupai }
    hi: |
      जय जय जय गणपति गणराजू।
      मंगल भरण करण शुभ काजू ॥१॥
    roman: |
      Jai jai jai Ganpati Ganraju
      Mangal bharan karan shubh kaju
    en: >-
      Victory, victory, victory to Ganpati, king of Shiva's hosts, who fills all with blessings and
      accomplishes every good work.
  - hi: |
      जय गजबदन सदन सुखदाता।
      विश्व विनायक बुद्धि विधाता ॥२॥
    roman: |
      Jai Gajbadan sadan sukhdata
      Vishva Vinayak buddhi vidhata
    en: >-
      Victory to the elephant-faced one, who brings happiness to the home, guide of the universe and
      bestower of wisdom.
  - hi: |
      वक्र तुंड शुचि शुंड सुहावन।
      तिलक त्रिपुंड भाल मन भावन ॥३॥
    roman: |
      Vakra tund shuchi shund suhavan
      Tilak tripund bhaal man bhavan
    en: >-
      Your curved trunk is pure and lovely, and the three-lined mark on your brow delights the
      heart.
  - hi: |
      राजत मणि मुक्तन उर माला।
      स्वर्ण मुकुट शिर नयन विशाला ॥४॥
    roman: |
      Raajat mani muktan ur mala
      Swarn mukut shir nayan vishala
    en: >-
      A necklace of gems and pearls shines on your chest. A golden crown is on your head, and your
      eyes are large.
  - hi: |
      पुस्तक पाणि कुठार त्रिशूलं।
      मोदक भोग सुगंधित फूलं ॥५॥
    roman: |
      Pustak paani kuthar trishoolam
      Modak bhog sugandhit phoolam
    en: >-
      In your hands are a book, an axe and a trident. Sweet modaks and fragrant flowers are offered
      to you.
  - hi: |
      सुंदर पीतांबर तन साजित।
      चरण पादुका मुनि मन राजित ॥६॥
    roman: |
      Sundar pitambar tan sajit
      Charan paduka muni man raajit
    en: >-
      Beautiful yellow robes adorn your body, and the sandals of your feet are enshrined in the
      hearts of sages.
  - hi: |
      धनि शिव सुवन षडानन भ्राता।
      गौरी ललन विश्व विख्याता ॥७॥
    roman: |
      Dhani Shiv suvan Shadanan bhrata
      Gauri lalan vishva vikhyata
    en: >-
      Blessed are you, son of Shiva, brother of six-faced Kartikeya and darling of Gauri, renowned
      throughout the world.
  - hi: |
      ऋद्धि-सिद्धि तव चँवर सुधारे।
      मूषक वाहन सोहत द्वारे ॥८॥
    roman: |
      Riddhi-Siddhi tav chanvar sudhare
      Mooshak vahan sohat dware
    en: >-
      Riddhi and Siddhi wave whisks over you, and your mount, the mouse, graces your door.
  - hi: |
      कहौं जन्म शुभ कथा तुम्हारी।
      अति शुचि पावन मंगलकारी ॥९॥
    roman: |
      Kahaun janm shubh katha tumhari
      Ati shuchi paavan mangalkari
    en: >-
      I tell the blessed story of your birth, most pure, holy and auspicious.
  - hi: |
      एक समय गिरिराज कुमारी।
      पुत्र हेतु तप कीन्हा भारी ॥१०॥
    roman: |
      Ek samay Giriraj kumari
      Putra hetu tap kinha bhari
    en: >-
      Once the daughter of the mountain king performed great austerities to have a son.
  - hi: |
      भयो यज्ञ जब पूर्ण अनूपा।
      तब पहुँच्यो तुम धरि द्विज रूपा ॥११॥
    roman: |
      Bhayo yagya jab poorn anoopa
      Tab pahunchyo tum dhari dwij roopa
    en: >-
      When her matchless sacrifice was complete, you arrived in the form of a brahmin.
  - hi: |
      अतिथि जानि कै गौरी सुखारी।
      बहु विधि सेवा करी तुम्हारी ॥१२॥
    roman: |
      Atithi jaani kai Gauri sukhari
      Bahu vidhi seva kari tumhari
    en: >-
      Taking you for a guest, Gauri was glad and served you in many ways.
  - hi: |
      अति प्रसन्न ह्वै तुम वर दीन्हा।
      मातु पुत्र हित जो तप कीन्हा ॥१३॥
    roman: |
      Ati prasann hvai tum var dinha
      Matu putra hit jo tap kinha
    en: >-
      Greatly pleased, you gave her a boon: “Mother, because you have performed austerities for a
      son,
  - hi: |
      मिलहि पुत्र तुहि बुद्धि विशाला।
      बिना गर्भ धारण यहि काला ॥१४॥
    roman: |
      Milahi putra tuhi buddhi vishala
      Bina garbh dharan yahi kala
    en: >-
      you shall have a son of vast wisdom at this very hour, without bearing him in your womb.
  - hi: |
      गणनायक गुण ज्ञान निधाना।
      पूजित प्रथम रूप भगवाना ॥१५॥
    roman: |
      Gananayak gun gyan nidhana
      Poojit pratham roop Bhagvana
    en: >-
      He will be leader of the hosts, a treasury of virtue and knowledge, the form of God that is
      worshipped first.”
  - hi: |
      अस कहि अंतर्धान रूप ह्वै।
      पलना पर बालक स्वरूप ह्वै ॥१६॥
    roman: |
      As kahi antardhan roop hvai
      Palna par balak swaroop hvai
    en: >-
      So saying, you vanished, and appeared in the cradle in the form of a child.
  - hi: |
      बनि शिशु रुदन जबहिं तुम ठाना।
      लखि मुख सुख नहिं गौरि समाना ॥१७॥
    roman: |
      Bani shishu rudan jabahin tum thaana
      Lakhi mukh sukh nahin Gauri samana
    en: >-
      When you became a baby and began to cry, Gauri saw your face and could not contain her joy.
  - hi: |
      सकल मगन सुख मंगल गावहिं।
      नभ ते सुरन सुमन वर्षावहिं ॥१८॥
    roman: |
      Sakal magan sukh mangal gaavahin
      Nabh te suran suman varshavahin
    en: >-
      All were lost in happiness and sang songs of blessing, and the gods rained flowers from the
      sky.
  - hi: |
      शंभु उमा बहु दान लुटावहिं।
      सुर मुनिजन सुत देखन आवहिं ॥१९॥
    roman: |
      Shambhu Uma bahu daan lutavahin
      Sur munijan sut dekhan aavahin
    en: >-
      Shambhu and Uma gave away lavish gifts, and gods and sages came to see their son.
  - hi: |
      लखि अति आनंद मंगल साजा।
      देखन भी आये शनि राजा ॥२०॥
    roman: |
      Lakhi ati anand mangal saja
      Dekhan bhi aaye Shani raja
    en: >-
      Seeing the great joy and festivity, King Shani too came to see the child.
  - hi: |
      निज अवगुण गुनि शनि मन माहीं।
      बालक देखन चाहत नाहीं ॥२१॥
    roman: |
      Nij avgun guni Shani man mahin
      Balak dekhan chahat nahin
    en: >-
      But mindful of the harm in his own gaze, Shani did not wish to look at the boy.
  - hi: |
      गिरिजा कछु मन भेद बढ़ायो।
      उत्सव मोर न शनि तुहि भायो ॥२२॥
    roman: |
      Girija kachhu man bhed badhayo
      Utsav mor na Shani tuhi bhayo
    en: >-
      Some misgiving grew in Girija's mind: “Shani, does my celebration not please you?”
  - hi: |
      कहन लगे शनि मन सकुचाई।
      का करिहौ शिशु मोहि दिखाई ॥२३॥
    roman: |
      Kahan lage Shani man sakuchaai
      Ka karihau shishu mohi dikhaai
    en: >-
      Shani said, ill at ease, “What will you gain by showing me the child?”
  - hi: |
      नहिं विश्वास उमा उर भयऊ।
      शनि सों बालक देखन कह्यऊ ॥२४॥
    roman: |
      Nahin vishvas Uma ur bhayau
      Shani son balak dekhan kahyau
    en: >-
      Uma's heart was not convinced, and she told Shani to look at the boy.
  - hi: |
      पड़तहिं शनि दृग कोण प्रकाशा।
      बालक शिर उड़ि गयो अकाशा ॥२५॥
    roman: |
      Padatahin Shani drig kon prakasha
      Balak shir udi gayo akasha
    en: >-
      The moment a glance from the corner of Shani's eye fell on him, the boy's head flew off into
      the sky.
  - hi: |
      गिरिजा गिरी विकल ह्वै धरणी।
      सो दुख दशा गयो नहिं वरणी ॥२६॥
    roman: |
      Girija giri vikal hvai dharni
      So dukh dasha gayo nahin varni
    en: >-
      Girija fell to the ground distraught. Her grief cannot be described.
  - hi: |
      हाहाकार मच्यो कैलाशा।
      शनि कीन्हों लखि सुत को नाशा ॥२७॥
    roman: |
      Hahakar machyo Kailasha
      Shani kinhon lakhi sut ko nasha
    en: >-
      A cry of woe filled Kailash: with a look, Shani had destroyed her son.
  - hi: |
      तुरत गरुड़ चढ़ि विष्णु सिधाये।
      काटि चक्र सो गज शिर लाये ॥२८॥
    roman: |
      Turat Garud chadhi Vishnu sidhaye
      Kaati chakra so gaj shir laaye
    en: >-
      At once Vishnu mounted Garuda and set out. He cut off an elephant's head with his discus and
      brought it back.
  - hi: |
      बालक के धड़ ऊपर धार्यो।
      प्राण मंत्र पढ़ि शंकर डार्यो ॥२९॥
    roman: |
      Balak ke dhad oopar dharyo
      Pran mantra padhi Shankar daaryo
    en: >-
      It was set upon the boy's body, and Shankar, reciting a mantra, put life into him.
  - hi: |
      नाम गणेश शंभु तब कीन्हे।
      प्रथम पूज्य बुद्धि निधि वर दीन्हे ॥३०॥
    roman: |
      Naam Ganesh Shambhu tab kinhe
      Pratham poojya buddhi nidhi var dinhe
    en: >-
      Then Shambhu named you Ganesh, and blessed you to be worshipped first and to be a treasury of
      wisdom.
  - hi: |
      बुद्धि परीक्षा जब शिव कीन्हा।
      पृथ्वी कर प्रदक्षिणा लीन्हा ॥३१॥
    roman: |
      Buddhi pariksha jab Shiv kinha
      Prithvi kar pradakshina linha
    en: >-
      When Shiva tested his sons' wisdom, he set them to go round the earth.
  - hi: |
      चले षडानन भरमि भुलाई।
      रची बैठ तुम बुद्धि उपाई ॥३२॥
    roman: |
      Chale Shadanan bharami bhulaai
      Rachi baith tum buddhi upaai
    en: >-
      Kartikeya set off and lost himself in wandering, while you sat and devised a wise plan.
  - hi: |
      चरण मातु-पितु के धर लीन्हें।
      तिनके सात प्रदक्षिण कीन्हें ॥३३॥
    roman: |
      Charan matu-pitu ke dhar linhen
      Tinke saat pradakshin kinhen
    en: >-
      You clasped the feet of your mother and father, and walked round them seven times.
  - hi: |
      धनि गणेश कहि शिव हिय हरषे।
      नभ ते सुरन सुमन बहु बरसे ॥३४॥
    roman: |
      Dhani Ganesh kahi Shiv hiya harshe
      Nabh te suran suman bahu barse
    en: >-
      “Blessed are you, Ganesh,” said Shiva, rejoicing in his heart, and the gods showered many
      flowers from the sky.
  - hi: |
      तुम्हरी महिमा बुद्धि बड़ाई।
      शेष सहस मुख सकै न गाई ॥३५॥
    roman: |
      Tumhari mahima buddhi badaai
      Shesh sahas mukh sakai na gaai
    en: >-
      Even Shesh, with his thousand mouths, cannot sing all your glory and the greatness of your
      wisdom.
  - hi: |
      मैं मतिहीन मलीन दुखारी।
      करहुँ कौन विधि विनय तुम्हारी ॥३६॥
    roman: |
      Main matiheen maleen dukhari
      Karahun kaun vidhi vinay tumhari
    en: >-
      I am foolish, impure and sorrowful. In what way can I pray to you?
  - hi: |
      भजत रामसुंदर प्रभुदासा।
      जग प्रयाग ककरा दुर्वासा ॥३७॥
    roman: |
      Bhajat Ramsundar Prabhudasa
      Jag Prayag Kakra Durvasa
    en: >-
      Ramsundar, the Lord's servant, worships you; his place in the world is Kakra, the seat of
      Durvasa, by Prayag.
  - hi: |
      अब प्रभु दया दीन पर कीजै।
      अपनी शक्ति भक्ति कुछ दीजै ॥३८॥
    roman: |
      Ab Prabhu daya deen par keejai
      Apni shakti bhakti kuchh deejai
    en: >-
      Now, Lord, have mercy on this humble one. Give me some of your strength, and devotion to you.
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      श्री गणेश यह चालीसा
      पाठ करै धर ध्यान।
      नित नव मंगल गृह बसै
      लहे जगत सन्मान॥
    roman: |
      Shri Ganesh yah chalisa
      Paath karai dhar dhyan
      Nit nav mangal grih basai
      Lahe jagat sanman
    en: >-
      Whoever recites this Chalisa of Shri Ganesh attentively has ever new blessings at home and
      wins honour in the world.
  - hi: |
      संवत अपन सहस्र दश
      ऋषि पंचमी दिनेश।
      पूरण चालीसा भयो
      मंगल मूर्ति गणेश॥
    roman: |
      Samvat apan sahasra dash
      Rishi Panchami dinesh
      Pooran chalisa bhayo
      Mangal moorti Ganesh
    en: >-
      In the year “a thousand and ten” of our era, on the day of Rishi Panchami, this Chalisa was
      completed, O Ganesh, embodiment of blessing.
