category: stotram
deity: surya
language: sa
title:
  hi: आदित्य हृदय स्तोत्रम्
  roman: Aditya Hridaya Stotram
  en: Aditya Hridayam
alternativeTitles: [Aditya Hriday Stotra, Tato Yuddha Parishrantam, आदित्यहृदयम्, ततो युद्धपरिश्रान्तं]
author:
  hi: महर्षि वाल्मीकि
  en: Maharshi Valmiki
occasion:
  hi: सूर्योदय के समय, विशेषकर रविवार को और किसी कठिन कार्य से पहले, इसका पाठ किया जाता है।
  en: Recited at sunrise, especially on Sundays and before a difficult undertaking.
verses:
  - hi: |
      ततो युद्धपरिश्रान्तं समरे चिन्तया स्थितम्।
      रावणं चाग्रतो दृष्ट्वा युद्धाय समुपस्थितम् ॥१॥
    roman: |
      Tato yuddha-parishrantam samare chintaya sthitam
      Ravanam chagrato drishtva yuddhaya samupasthitam
    en: >-
      Then, seeing Rama standing on the battlefield, weary from fighting and deep in thought, and
      Ravana before him, ready for combat,
  - hi: |
      दैवतैश्च समागम्य द्रष्टुमभ्यागतो रणम्।
      उपगम्याब्रवीद् राममगस्त्यो भगवांस्तदा ॥२॥
    roman: |
      Daivataishcha samagamya drashtum-abhyagato ranam
      Upagamyabravid Ramam-Agastyo bhagavams-tada
    en: >-
      the blessed Agastya, who had come with the gods to watch the battle, went up to Rama and said:
  - hi: |
      राम राम महाबाहो शृणु गुह्यं सनातनम्।
      येन सर्वानरीन् वत्स समरे विजयिष्यसे ॥३॥
    roman: |
      Rama Rama maha-baho shrinu guhyam sanatanam
      Yena sarvan-arin vatsa samare vijayishyase
    en: >-
      Rama, mighty-armed Rama, hear the eternal secret by which, my child, you will conquer all your
      enemies in battle.
  - hi: |
      आदित्यहृदयं पुण्यं सर्वशत्रुविनाशनम्।
      जयावहं जपं नित्यमक्षयं परमं शिवम् ॥४॥
    roman: |
      Aditya-hridayam punyam sarva-shatru-vinashanam
      Jayavaham japam nityam-akshayam paramam shivam
    en: >-
      It is the holy Aditya Hridaya, the Heart of the Sun, which destroys all enemies. Its
      recitation brings victory; it is eternal, imperishable and supremely blessed.
  - hi: |
      सर्वमङ्गलमाङ्गल्यं सर्वपापप्रणाशनम्।
      चिन्ताशोकप्रशमनम् आयुर्वर्धनमुत्तमम् ॥५॥
    roman: |
      Sarva-mangala-mangalyam sarva-papa-pranashanam
      Chinta-shoka-prashamanam ayur-vardhanam-uttamam
    en: >-
      It is the blessing of all blessings and the destroyer of all sins. It calms anxiety and grief,
      and is the best means to long life.
  - hi: |
      रश्मिमन्तं समुद्यन्तं देवासुरनमस्कृतम्।
      पूजयस्व विवस्वन्तं भास्करं भुवनेश्वरम् ॥६॥
    roman: |
      Rashmimantam samudyantam devasura-namaskritam
      Pujayasva Vivasvantam Bhaskaram bhuvaneshvaram
    en: >-
      Worship the Sun as he rises, crowned with rays and honoured by gods and demons: Vivasvan, the
      maker of light, the lord of the world.
  - hi: |
      सर्वदेवात्मको ह्येष तेजस्वी रश्मिभावनः।
      एष देवासुरगणाँल्लोकान् पाति गभस्तिभिः ॥७॥
    roman: |
      Sarva-devatmako hyesha tejasvi rashmi-bhavanah
      Esha devasura-ganaanl-lokan pati gabhastibhih
    en: >-
      For he is the self of all the gods, full of splendour, the source of rays. With his beams he
      protects the hosts of gods and demons, and the worlds.
  - hi: |
      एष ब्रह्मा च विष्णुश्च शिवः स्कन्दः प्रजापतिः।
      महेन्द्रो धनदः कालो यमः सोमो ह्यपां पतिः ॥८॥
    roman: |
      Esha Brahma cha Vishnushcha Shivah Skandah Prajapatih
      Mahendro Dhanadah Kalo Yamah Somo hyapam patih
    en: >-
      He is Brahma and Vishnu, Shiva, Skanda and Prajapati; he is great Indra, Kubera, Time, Yama,
      Soma and Varuna, lord of the waters.
  - hi: |
      पितरो वसवः साध्या अश्विनौ मरुतो मनुः।
      वायुर्वह्निः प्रजाः प्राण ऋतुकर्ता प्रभाकरः ॥९॥
    roman: |
      Pitaro Vasavah Sadhya Ashvinau Maruto Manuh
      Vayur-Vahnih prajah prana ritu-karta Prabhakarah
    en: >-
      He is the ancestors, the Vasus, the Sadhyas, the two Ashvins, the Maruts and Manu; he is wind
      and fire, all creatures and the breath of life, the maker of the seasons and the giver of
      light.
  - hi: |
      आदित्यः सविता सूर्यः खगः पूषा गभस्तिमान्।
      सुवर्णसदृशो भानुर्हिरण्यरेता दिवाकरः ॥१०॥
    roman: |
      Adityah Savita Suryah Khagah Pusha Gabhastiman
      Suvarna-sadrisho Bhanur-Hiranyareta Divakarah
    en: >-
      He is the son of Aditi, the begetter, the Sun, the traveller of the sky, the nourisher, rich
      in rays; golden of hue, the shining one, the golden seed, the maker of day.
  - hi: |
      हरिदश्वः सहस्रार्चिः सप्तसप्तिर्मरीचिमान्।
      तिमिरोन्मथनः शम्भुस्-
      त्वष्टा मार्तण्डकोंऽशुमान् ॥११॥
    roman: |
      Haridashvah Sahasrarchih Saptasaptir-Marichiman
      Timironmathanah Shambhus
      Tvashta Martandakomshuman
    en: >-
      He has green steeds and a thousand flames, seven horses and beams of light. He is the
      dispeller of darkness, the source of well-being, the fashioner, the life of the cosmic egg,
      the radiant one.
  - hi: |
      हिरण्यगर्भः शिशिरस्तपनोऽहस्करो रविः।
      अग्निगर्भोऽदितेः पुत्रः शङ्खः शिशिरनाशनः ॥१२॥
    roman: |
      Hiranyagarbhah Shishiras-Tapanohaskaro Ravih
      Agni-garbhoditeh putrah Shankhah shishira-nashanah
    en: >-
      He is the golden womb, the cooling and the burning, the maker of day, Ravi. He bears fire
      within him; he is the son of Aditi, the blissful one, the destroyer of cold.
  - hi: |
      व्योमनाथस्तमोभेदी ऋग्यजुःसामपारगः।
      घनवृष्टिरपां मित्रो विन्ध्यवीथीप्लवङ्गमः ॥१३॥
    roman: |
      Vyoma-nathas-tamo-bhedi Rig-Yajuh-Sama-paragah
      Ghana-vrishtir-apam mitro Vindhya-vithi-plavangamah
    en: >-
      He is lord of the sky, the piercer of darkness, master of the Rig, Yajur and Sama Vedas; the
      sender of heavy rain, the friend of the waters, who leaps along the path above the Vindhya
      hills.
  - hi: |
      आतपी मण्डली मृत्युः पिङ्गलः सर्वतापनः।
      कविर्विश्वो महातेजा रक्तः सर्वभवोद्भवः ॥१४॥
    roman: |
      Aatapi mandali mrityuh pingalah sarva-tapanah
      Kavir-vishvo maha-teja raktah sarva-bhavodbhavah
    en: >-
      He is the giver of heat, the great orb, death itself, the tawny one who warms all things; the
      seer, the universe, great in splendour, red of hue, the origin of all that is.
  - hi: |
      नक्षत्रग्रहताराणामधिपो विश्वभावनः।
      तेजसामपि तेजस्वी द्वादशात्मन् नमोऽस्तु ते ॥१५॥
    roman: |
      Nakshatra-graha-taranam-adhipo vishva-bhavanah
      Tejasam-api tejasvi dvadashatman namostu te
    en: >-
      He is lord of the constellations, planets and stars, the sustainer of all, the brightest of
      all that is bright. O you of twelve forms, I bow to you.
  - hi: |
      नमः पूर्वाय गिरये पश्चिमायाद्रये नमः।
      ज्योतिर्गणानां पतये दिनाधिपतये नमः ॥१६॥
    roman: |
      Namah purvaya giraye pashchimayadraye namah
      Jyotir-gananam pataye dinadhipataye namah
    en: >-
      I bow to you as the eastern mountain, and I bow to you as the western mountain. I bow to the
      lord of the hosts of lights, the lord of the day.
  - hi: |
      जयाय जयभद्राय हर्यश्वाय नमो नमः।
      नमो नमः सहस्रांशो आदित्याय नमो नमः ॥१७॥
    roman: |
      Jayaya jaya-bhadraya haryashvaya namo namah
      Namo namah sahasramsho Adityaya namo namah
    en: >-
      Again and again I bow to him who is victory and the blessing of victory, whose steeds are
      green. Again and again I bow to you, O thousand-rayed one; again and again I bow to Aditya.
  - hi: |
      नम उग्राय वीराय सारङ्गाय नमो नमः।
      नमः पद्मप्रबोधाय प्रचण्डाय नमोऽस्तु ते ॥१८॥
    roman: |
      Nama ugraya viraya sarangaya namo namah
      Namah padma-prabodhaya prachandaya namostu te
    en: >-
      I bow to the fierce one, the hero; again and again I bow to the swift one. I bow to him who
      wakens the lotus. To you, the blazing one, I bow.
  - hi: |
      ब्रह्मेशानाच्युतेशाय सूरायादित्यवर्चसे।
      भास्वते सर्वभक्षाय रौद्राय वपुषे नमः ॥१९॥
    roman: |
      Brahmeshanachyuteshaya Surayaditya-varchase
      Bhasvate sarva-bhakshaya raudraya vapushe namah
    en: >-
      I bow to the lord of Brahma, Shiva and Vishnu, to the Sun, whose glory fills the solar orb, to
      the shining one who consumes all things, to him whose form is terrible.
  - hi: |
      तमोघ्नाय हिमघ्नाय शत्रुघ्नायामितात्मने।
      कृतघ्नघ्नाय देवाय ज्योतिषां पतये नमः ॥२०॥
    roman: |
      Tamoghnaya himaghnaya shatrughnayamitatmane
      Kritaghna-ghnaya devaya jyotisham pataye namah
    en: >-
      I bow to the destroyer of darkness, of cold and of enemies, whose being has no measure; to the
      god who destroys the ungrateful, the lord of all lights.
  - hi: |
      तप्तचामीकराभाय हरये विश्वकर्मणे।
      नमस्तमोऽभिनिघ्नाय रुचये लोकसाक्षिणे ॥२१॥
    roman: |
      Tapta-chamikarabhaya Haraye Vishvakarmane
      Namas-tamobhinighnaya ruchaye loka-sakshine
    en: >-
      I bow to him who glows like molten gold, to Hari, the maker of all; to the slayer of darkness,
      who is light itself and the witness of the world.
  - hi: |
      नाशयत्येष वै भूतं तमेष सृजति प्रभुः।
      पायत्येष तपत्येष वर्षत्येष गभस्तिभिः ॥२२॥
    roman: |
      Nashayatyesha vai bhutam tam-esha srijati prabhuh
      Payatyesha tapatyesha varshatyesha gabhastibhih
    en: >-
      It is this Lord who destroys all that is, and creates it again. With his rays he sustains, he
      gives heat and he sends rain.
  - hi: |
      एष सुप्तेषु जागर्ति भूतेषु परिनिष्ठितः।
      एष चैवाग्निहोत्रं च फलं चैवाग्निहोत्रिणाम् ॥२३॥
    roman: |
      Esha supteshu jagarti bhuteshu parinishthitah
      Esha chaivagnihotram cha phalam chaivagnihotrinam
    en: >-
      Dwelling within all beings, he stays awake while they sleep. He is the fire offering, and he
      is the reward of those who make it.
  - hi: |
      देवाश्च क्रतवश्चैव क्रतूनां फलमेव च।
      यानि कृत्यानि लोकेषु सर्वेषु परमप्रभुः ॥२४॥
    roman: |
      Devashcha kratavashchaiva kratunam phalam-eva cha
      Yani krityani lokeshu sarveshu parama-prabhuh
    en: >-
      He is the gods, the sacrifices and the fruit of the sacrifices. Of all that is done in all the
      worlds, he is the supreme Lord.
  - heading: { hi: फलश्रुतिः, roman: Phalashrutih, en: Fruits of recitation }
    hi: |
      एनमापत्सु कृच्छ्रेषु कान्तारेषु भयेषु च।
      कीर्तयन् पुरुषः कश्चिन्नावसीदति राघव ॥२५॥
    roman: |
      Enam-apatsu krichchhreshu kantareshu bhayeshu cha
      Kirtayan purushah kashchin-navasidati Raghava
    en: >-
      No one who sings his praise in misfortune, in hardship, in the wilderness or in fear ever
      comes to grief, O Raghava.
  - hi: |
      पूजयस्वैनमेकाग्रो देवदेवं जगत्पतिम्।
      एतत्त्रिगुणितं जप्त्वा युद्धेषु विजयिष्यसि ॥२६॥
    roman: |
      Pujayasvainam-ekagro deva-devam jagat-patim
      Etat-trigunitam japtva yuddheshu vijayishyasi
    en: >-
      Worship him with a single mind, the god of gods, the lord of the world. Recite this three
      times, and you will be victorious in battle.
  - hi: |
      अस्मिन् क्षणे महाबाहो रावणं त्वं जहिष्यसि।
      एवमुक्त्वा ततोऽगस्त्यो जगाम स यथागतम् ॥२७॥
    roman: |
      Asmin kshane maha-baho Ravanam tvam jahishyasi
      Evam-uktva tatogastyo jagama sa yathagatam
    en: >-
      "This very moment, mighty-armed one, you will slay Ravana." Having said this, Agastya went
      away as he had come.
  - hi: |
      एतच्छ्रुत्वा महातेजा नष्टशोकोऽभवत् तदा।
      धारयामास सुप्रीतो राघवः प्रयतात्मवान् ॥२८॥
    roman: |
      Etach-chhrutva maha-teja nashta-shokobhavat tada
      Dharayamasa suprito Raghavah prayatatmavan
    en: >-
      On hearing this, the glorious Raghava was freed from sorrow. Full of joy, with his mind made
      pure and steady, he took the hymn to heart.
  - hi: |
      आदित्यं प्रेक्ष्य जप्त्वेदं
      परं हर्षमवाप्तवान्।
      त्रिराचम्य शुचिर्भूत्वा
      धनुरादाय वीर्यवान् ॥२९॥
    roman: |
      Adityam prekshya japtvedam
      Param harsham-avaptavan
      Trir-achamya shuchir-bhutva
      Dhanur-adaya viryavan
    en: >-
      Gazing at the Sun, he recited it and found the highest joy. Having sipped water three times
      and become pure, the hero took up his bow.
  - hi: |
      रावणं प्रेक्ष्य हृष्टात्मा जयार्थं समुपागमत्।
      सर्वयत्नेन महता वृतस्तस्य वधेऽभवत् ॥३०॥
    roman: |
      Ravanam prekshya hrishtatma jayartham samupagamat
      Sarva-yatnena mahata vritas-tasya vadhebhavat
    en: >-
      He looked at Ravana and, glad at heart, advanced to win the victory, resolved to slay him with
      all his great might.
  - hi: |
      अथ रविरवदन्निरीक्ष्य रामं
      मुदितमनाः परमं प्रहृष्यमाणः।
      निशिचरपतिसंक्षयं विदित्वा
      सुरगणमध्यगतो वचस्त्वरेति ॥३१॥
    roman: |
      Atha Ravir-avadan-nirikshya Ramam
      Mudita-manah paramam prahrishyamanah
      Nishichara-pati-sankshayam viditva
      Sura-gana-madhya-gato vachas-tvareti
    en: >-
      Then the Sun, standing amid the hosts of gods, looked on Rama with a glad heart and the
      greatest delight. Knowing that the end of the demon king was near, he spoke the words, "Make
      haste!"
