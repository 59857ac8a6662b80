category: stotram
deity: ram
language: sa
title:
  hi: श्री रामरक्षा स्तोत्रम्
  roman: Shri Rama Raksha Stotram
  en: Ram Raksha Stotram
alternativeTitles: [Ramraksha, Charitam Raghunathasya, राम रक्षा स्तोत्र, चरितं रघुनाथस्य]
author:
  hi: बुधकौशिक ऋषि
  en: Budha Kaushika
occasion:
  hi: रक्षा के लिए प्रतिदिन प्रातः या सायं, विशेषकर चैत्र नवरात्रि और रामनवमी पर, इसका पाठ किया जाता है।
  en: Recited for protection each morning or evening, especially during Chaitra Navaratri and on Ram Navami.
verses:
  - heading: { hi: विनियोगः, roman: Viniyogah, en: Dedication }
    hi: |
      ॐ अस्य श्रीरामरक्षा स्तोत्रमन्त्रस्य
      बुधकौशिक ऋषिः
      श्रीसीतारामचन्द्रो देवता
      अनुष्टुप् छन्दः सीता शक्तिः
      श्रीमान् हनुमान् कीलकं
      श्रीरामचन्द्रप्रीत्यर्थे
      रामरक्षास्तोत्रजपे विनियोगः।
    roman: |
      Om asya Shri-Rama-raksha stotra-mantrasya
      Budhakaushika rishih
      Shri-Sita-Ramachandro devata
      Anushtup chhandah Sita shaktih
      Shriman Hanuman kilakam
      Shri-Ramachandra-prityarthe
      Rama-raksha-stotra-jape viniyogah
    en: >-
      Om. Of this sacred hymn of Rama's protection, Budha Kaushika is the seer, Sita and Ramachandra
      are the deity, Anushtup is the metre, Sita is the power and the glorious Hanuman is the key.
      It is recited to please Shri Ramachandra.
  - heading: { hi: ध्यानम्, roman: Dhyanam, en: Meditation }
    hi: |
      ध्यायेदाजानुबाहुं धृतशरधनुषं
      बद्धपद्मासनस्थं
      पीतं वासो वसानं नवकमलदल-
      स्पर्धिनेत्रं प्रसन्नम्।
      वामाङ्कारूढसीता मुखकमल-
      मिलल्लोचनं नीरदाभं
      नानालङ्कारदीप्तं दधतमुरुजटा-
      मण्डलं रामचन्द्रम् ॥
    roman: |
      Dhyayed-ajanu-bahum dhrita-shara-dhanusham
      Baddha-padmasana-stham
      Pitam vaso vasanam nava-kamala-dala
      Spardhi-netram prasannam
      Vamankarudha-Sita mukha-kamala
      Milal-lochanam niradabham
      Nanalankara-diptam dadhatam-uru-jata
      Mandalam Ramachandram
    en: >-
      Meditate on Ramachandra, whose arms reach to his knees, holding bow and arrow, seated in the
      lotus posture and robed in yellow. He is serene, with eyes that rival fresh lotus petals and
      rest on the lotus face of Sita, seated on his left. Dark as a rain cloud, he shines with many
      ornaments and wears a great crown of matted hair.
  - heading: { hi: स्तोत्रम्, roman: Stotram, en: Hymn }
    hi: |
      चरितं रघुनाथस्य शतकोटिप्रविस्तरम्।
      एकैकमक्षरं पुंसां महापातकनाशनम् ॥१॥
    roman: |
      Charitam Raghunathasya shata-koti-pravistaram
      Ekaikam-aksharam pumsam maha-pataka-nashanam
    en: >-
      The story of Raghunatha extends to a hundred crore verses, and each syllable of it destroys
      the greatest of human sins.
  - hi: |
      ध्यात्वा नीलोत्पलश्यामं रामं राजीवलोचनम्।
      जानकीलक्ष्मणोपेतं जटामुकुटमण्डितम् ॥२॥
    roman: |
      Dhyatva nilotpala-shyamam Ramam rajiva-lochanam
      Janaki-Lakshmanopetam jata-mukuta-manditam
    en: >-
      Having meditated on Rama, dark as the blue water lily, lotus-eyed, with Janaki and Lakshmana
      beside him, adorned with a crown of matted hair,
  - hi: |
      सासितूणधनुर्बाणपाणिं नक्तञ्चरान्तकम्।
      स्वलीलया जगत्त्रातुमाविर्भूतमजं विभुम् ॥३॥
    roman: |
      Sasi-tuna-dhanur-bana-panim naktancharantakam
      Sva-lilaya jagat-tratum-avirbhutam-ajam vibhum
    en: >-
      bearing sword, quiver, bow and arrows, the destroyer of demons, unborn and all-pervading, who
      appeared by his own play to save the world,
  - hi: |
      रामरक्षां पठेत्प्राज्ञः पापघ्नीं सर्वकामदाम्।
      शिरो मे राघवः पातु भालं दशरथात्मजः ॥४॥
    roman: |
      Rama-raksham pathet-pragyah papaghnim sarva-kamadam
      Shiro me Raghavah patu bhalam Dasharathatmajah
    en: >-
      the wise should recite the Rama Raksha, which destroys sin and grants every wish. May Raghava
      protect my head, and the son of Dasharatha my brow.
  - hi: |
      कौसल्येयो दृशौ पातु विश्वामित्रप्रियः श्रुती।
      घ्राणं पातु मखत्राता मुखं सौमित्रिवत्सलः ॥५॥
    roman: |
      Kausalyeyo drishau patu Vishvamitra-priyah shruti
      Ghranam patu makha-trata mukham Saumitri-vatsalah
    en: >-
      May the son of Kausalya protect my eyes, and the beloved of Vishvamitra my ears. May the
      guardian of the sacrifice protect my nose, and he who loves Lakshmana my mouth.
  - hi: |
      जिह्वां विद्यानिधिः पातु कण्ठं भरतवन्दितः।
      स्कन्धौ दिव्यायुधः पातु भुजौ भग्नेशकार्मुकः ॥६॥
    roman: |
      Jihvam vidya-nidhih patu kantham Bharata-vanditah
      Skandhau divyayudhah patu bhujau bhagnesha-karmukah
    en: >-
      May the treasury of knowledge protect my tongue, and he whom Bharata reveres my throat. May
      the bearer of divine weapons protect my shoulders, and he who broke Shiva's bow my arms.
  - hi: |
      करौ सीतापतिः पातु हृदयं जामदग्न्यजित्।
      मध्यं पातु खरध्वंसी नाभिं जाम्बवदाश्रयः ॥७॥
    roman: |
      Karau Sita-patih patu hridayam Jamadagnya-jit
      Madhyam patu Khara-dhvamsi nabhim Jambavad-ashrayah
    en: >-
      May the husband of Sita protect my hands, and the conqueror of Parashurama my heart. May the
      slayer of Khara protect my waist, and the refuge of Jambavan my navel.
  - hi: |
      सुग्रीवेशः कटी पातु सक्थिनी हनुमत्प्रभुः।
      ऊरू रघूत्तमः पातु रक्षःकुलविनाशकृत् ॥८॥
    roman: |
      Sugriveshah kati patu sakthini Hanumat-prabhuh
      Uru Raghuttamah patu rakshah-kula-vinasha-krit
    en: >-
      May the lord of Sugriva protect my loins, and the master of Hanuman my hips. May the best of
      the Raghus, destroyer of the demon race, protect my thighs.
  - hi: |
      जानुनी सेतुकृत्पातु जङ्घे दशमुखान्तकः।
      पादौ विभीषणश्रीदः पातु रामोऽखिलं वपुः ॥९॥
    roman: |
      Januni setu-krit-patu janghe dasha-mukhantakah
      Padau Vibhishana-shridah patu Ramokhilam vapuh
    en: >-
      May the builder of the bridge protect my knees, the slayer of ten-headed Ravana my shins, and
      he who gave Vibhishana his fortune my feet. May Rama protect my whole body.
  - hi: |
      एतां रामबलोपेतां रक्षां यः सुकृती पठेत्।
      स चिरायुः सुखी पुत्री विजयी विनयी भवेत् ॥१०॥
    roman: |
      Etam Rama-balopetam raksham yah sukriti pathet
      Sa chirayuh sukhi putri vijayi vinayi bhavet
    en: >-
      The virtuous one who recites this prayer of protection, filled with Rama's strength, will be
      long-lived, happy, blessed with children, victorious and humble.
  - hi: |
      पातालभूतलव्योम चारिणश्छद्मचारिणः।
      न द्रष्टुमपि शक्तास्ते रक्षितं रामनामभिः ॥११॥
    roman: |
      Patala-bhutala-vyoma charinash-chhadma-charinah
      Na drashtum-api shaktas-te rakshitam Rama-namabhih
    en: >-
      Those who roam the underworld, the earth and the sky, and those who go about in disguise,
      cannot even look upon one who is guarded by the names of Rama.
  - hi: |
      रामेति रामभद्रेति रामचन्द्रेति वा स्मरन्।
      नरो न लिप्यते पापैर्-
      भुक्तिं मुक्तिं च विन्दति ॥१२॥
    roman: |
      Rameti Ramabhadreti Ramachandreti va smaran
      Naro na lipyate papair
      Bhuktim muktim cha vindati
    en: >-
      One who remembers him as Rama, Ramabhadra or Ramachandra is not stained by sin, and finds both
      worldly joy and liberation.
  - hi: |
      जगज्जैत्रैकमन्त्रेण रामनाम्नाभिरक्षितम्।
      यः कण्ठे धारयेत्तस्य करस्थाः सर्वसिद्धयः ॥१३॥
    roman: |
      Jagaj-jaitraika-mantrena Rama-namnabhirakshitam
      Yah kanthe dharayet-tasya karasthah sarva-siddhayah
    en: >-
      This hymn is guarded by Rama's name, the one mantra that conquers the world. Whoever keeps it
      on the lips has every attainment in hand.
  - hi: |
      वज्रपञ्जरनामेदं यो रामकवचं स्मरेत्।
      अव्याहताज्ञः सर्वत्र लभते जयमङ्गलम् ॥१४॥
    roman: |
      Vajra-panjara-namedam yo Rama-kavacham smaret
      Avyahatagyah sarvatra labhate jaya-mangalam
    en: >-
      Whoever remembers this armour of Rama, called the Diamond Cage, is obeyed everywhere, and
      gains victory and blessing.
  - hi: |
      आदिष्टवान् यथा स्वप्ने रामरक्षामिमां हरः।
      तथा लिखितवान् प्रातः प्रबुद्धो बुधकौशिकः ॥१५॥
    roman: |
      Adishtavan yatha svapne Rama-raksham-imam Harah
      Tatha likhitavan pratah prabuddho Budhakaushikah
    en: >-
      Just as Shiva taught him this Rama Raksha in a dream, so Budha Kaushika wrote it down on
      waking in the morning.
  - hi: |
      आरामः कल्पवृक्षाणां विरामः सकलापदाम्।
      अभिरामस्त्रिलोकानां रामः श्रीमान् स नः प्रभुः ॥१६॥
    roman: |
      Aaramah kalpa-vrikshanam viramah sakalapadam
      Abhiramas-trilokanam Ramah shriman sa nah prabhuh
    en: >-
      A garden of wish-granting trees, the end of all misfortunes, the delight of the three worlds:
      that glorious Rama is our Lord.
  - hi: |
      तरुणौ रूपसम्पन्नौ सुकुमारौ महाबलौ।
      पुण्डरीकविशालाक्षौ चीरकृष्णाजिनाम्बरौ ॥१७॥
    roman: |
      Tarunau rupa-sampannau sukumarau maha-balau
      Pundarika-vishalakshau chira-krishnajinambarau
    en: >-
      Young and handsome, tender yet of great strength, with eyes wide as lotuses, clothed in bark
      and black deerskin,
  - hi: |
      फलमूलाशिनौ दान्तौ तापसौ ब्रह्मचारिणौ।
      पुत्रौ दशरथस्यैतौ भ्रातरौ रामलक्ष्मणौ ॥१८॥
    roman: |
      Phala-mulashinau dantau tapasau brahmacharinau
      Putrau Dasharathasyaitau bhratarau Rama-Lakshmanau
    en: >-
      living on fruit and roots, self-controlled, ascetic and chaste, these two sons of Dasharatha,
      the brothers Rama and Lakshmana,
  - hi: |
      शरण्यौ सर्वसत्त्वानां श्रेष्ठौ सर्वधनुष्मताम्।
      रक्षःकुलनिहन्तारौ त्रायेतां नो रघूत्तमौ ॥१९॥
    roman: |
      Sharanyau sarva-sattvanam shreshthau sarva-dhanushmatam
      Rakshah-kula-nihantarau trayetam no Raghuttamau
    en: >-
      the refuge of all beings, the finest of all archers, the destroyers of the demon race: may
      these best of the Raghus protect us.
  - hi: |
      आत्तसज्जधनुषाविषुस्पृशा-
      वक्षयाशुगनिषङ्गसङ्गिनौ।
      रक्षणाय मम रामलक्ष्मणा-
      वग्रतः पथि सदैव गच्छताम् ॥२०॥
    roman: |
      Aatta-sajja-dhanushav-ishu-sprisha
      Vakshayashuga-nishanga-sanginau
      Rakshanaya mama Rama-Lakshmana
      Vagratah pathi sadaiva gachchhatam
    en: >-
      With their bows strung and ready, their hands on their arrows and their quivers never empty,
      may Rama and Lakshmana always go before me on the road to protect me.
  - hi: |
      सन्नद्धः कवची खड्गी चापबाणधरो युवा।
      गच्छन्मनोरथान्नश्च रामः पातु सलक्ष्मणः ॥२१॥
    roman: |
      Sannaddhah kavachi khadgi chapa-bana-dharo yuva
      Gachchhan-manorathan-nashcha Ramah patu sa-Lakshmanah
    en: >-
      Ever ready, in armour, bearing sword, bow and arrows, may the youthful Rama, as he goes with
      Lakshmana, protect us and our hopes.
  - hi: |
      रामो दाशरथिः शूरो लक्ष्मणानुचरो बली।
      काकुत्स्थः पुरुषः पूर्णः कौसल्येयो रघूत्तमः ॥२२॥
    roman: |
      Ramo Dasharathih shuro Lakshmananucharo bali
      Kakutsthah purushah purnah Kausalyeyo Raghuttamah
    en: >-
      Rama, son of Dasharatha, the hero, he whom Lakshmana follows, the mighty, heir of Kakutstha,
      the supreme Person, the perfect, son of Kausalya, best of the Raghus,
  - hi: |
      वेदान्तवेद्यो यज्ञेशः पुराणपुरुषोत्तमः।
      जानकीवल्लभः श्रीमानप्रमेयपराक्रमः ॥२३॥
    roman: |
      Vedanta-vedyo yagyeshah purana-purushottamah
      Janaki-vallabhah shriman-aprameya-parakramah
    en: >-
      he who is known through Vedanta, lord of the sacrifice, the ancient and highest Person,
      beloved of Janaki, the glorious, of valour beyond measure:
  - hi: |
      इत्येतानि जपन्नित्यं मद्भक्तः श्रद्धयान्वितः।
      अश्वमेधाधिकं पुण्यं सम्प्राप्नोति न संशयः ॥२४॥
    roman: |
      Ityetani japan-nityam mad-bhaktah shraddhayanvitah
      Ashvamedhadhikam punyam samprapnoti na samshayah
    en: >-
      my devotee who repeats these names each day with faith gains more merit than comes from the
      horse sacrifice. Of this there is no doubt.
  - hi: |
      रामं दूर्वादलश्यामं पद्माक्षं पीतवाससम्।
      स्तुवन्ति नामभिर्दिव्यैर्न ते संसारिणो नराः ॥२५॥
    roman: |
      Ramam durva-dala-shyamam padmaksham pita-vasasam
      Stuvanti namabhir-divyair-na te samsarino narah
    en: >-
      Those who praise Rama by his divine names, dark as a blade of durva grass, lotus-eyed and
      robed in yellow, are no longer bound to the round of rebirth.
  - hi: |
      रामं लक्ष्मणपूर्वजं रघुवरं
      सीतापतिं सुन्दरं
      काकुत्स्थं करुणार्णवं गुणनिधिं
      विप्रप्रियं धार्मिकम्।
      राजेन्द्रं सत्यसन्धं दशरथतनयं
      श्यामलं शान्तमूर्तिं
      वन्दे लोकाभिरामं रघुकुलतिलकं
      राघवं रावणारिम् ॥२६॥
    roman: |
      Ramam Lakshmana-purvajam Raghuvaram
      Sita-patim sundaram
      Kakutstham karunarnavam guna-nidhim
      Vipra-priyam dharmikam
      Rajendram satya-sandham Dasharatha-tanayam
      Shyamalam shanta-murtim
      Vande lokabhiramam Raghu-kula-tilakam
      Raghavam Ravanarim
    en: >-
      I bow to Rama, elder brother of Lakshmana, best of the Raghus, the handsome husband of Sita;
      heir of Kakutstha, ocean of compassion, treasury of virtues, friend of brahmins, the
      righteous; king of kings, true to his word, son of Dasharatha, dark of hue, the image of
      peace; the delight of the world, the glory of Raghu's line, Raghava, the foe of Ravana.
  - hi: |
      रामाय रामभद्राय रामचन्द्राय वेधसे।
      रघुनाथाय नाथाय सीतायाः पतये नमः ॥२७॥
    roman: |
      Ramaya Ramabhadraya Ramachandraya vedhase
      Raghunathaya nathaya Sitayah pataye namah
    en: >-
      I bow to Rama, to Ramabhadra, to Ramachandra, the creator; to Raghunatha, the Lord, the
      husband of Sita.
  - hi: |
      श्रीराम राम रघुनन्दन राम राम
      श्रीराम राम भरताग्रज राम राम।
      श्रीराम राम रणकर्कश राम राम
      श्रीराम राम शरणं भव राम राम ॥२८॥
    roman: |
      Shri-Rama Rama Raghunandana Rama Rama
      Shri-Rama Rama Bharatagraja Rama Rama
      Shri-Rama Rama rana-karkasha Rama Rama
      Shri-Rama Rama sharanam bhava Rama Rama
    en: >-
      Shri Rama, Rama, joy of the Raghus! Shri Rama, Rama, elder brother of Bharata! Shri Rama,
      Rama, stern in battle! Shri Rama, Rama, be my refuge, Rama, Rama!
  - hi: |
      श्रीरामचन्द्रचरणौ मनसा स्मरामि
      श्रीरामचन्द्रचरणौ वचसा गृणामि।
      श्रीरामचन्द्रचरणौ शिरसा नमामि
      श्रीरामचन्द्रचरणौ शरणं प्रपद्ये ॥२९॥
    roman: |
      Shri-Ramachandra-charanau manasa smarami
      Shri-Ramachandra-charanau vachasa grinami
      Shri-Ramachandra-charanau shirasa namami
      Shri-Ramachandra-charanau sharanam prapadye
    en: >-
      With my mind I remember the feet of Shri Ramachandra. With my words I praise the feet of Shri
      Ramachandra. With my head I bow to the feet of Shri Ramachandra. I take refuge at the feet of
      Shri Ramachandra.
  - hi: |
      माता रामो मत्पिता रामचन्द्रः
      स्वामी रामो मत्सखा रामचन्द्रः।
      सर्वस्वं मे रामचन्द्रो दयालुर्-
      नान्यं जाने नैव जाने न जाने ॥३०॥
    roman: |
      Mata Ramo mat-pita Ramachandrah
      Svami Ramo mat-sakha Ramachandrah
      Sarvasvam me Ramachandro dayalur
      Nanyam jaane naiva jaane na jaane
    en: >-
      Rama is my mother, Ramachandra my father; Rama is my master, Ramachandra my friend. The
      merciful Ramachandra is my all. I know no other; no, I know none, none at all.
  - hi: |
      दक्षिणे लक्ष्मणो यस्य वामे च जनकात्मजा।
      पुरतो मारुतिर्यस्य तं वन्दे रघुनन्दनम् ॥३१॥
    roman: |
      Dakshine Lakshmano yasya vame cha Janakatmaja
      Purato Marutir-yasya tam vande Raghunandanam
    en: >-
      I bow to the joy of the Raghus, who has Lakshmana on his right, the daughter of Janaka on his
      left and Hanuman before him.
  - hi: |
      लोकाभिरामं रणरङ्गधीरं
      राजीवनेत्रं रघुवंशनाथम्।
      कारुण्यरूपं करुणाकरं तं
      श्रीरामचन्द्रं शरणं प्रपद्ये ॥३२॥
    roman: |
      Lokabhiramam rana-ranga-dhiram
      Rajiva-netram Raghu-vamsha-natham
      Karunya-rupam karunakaram tam
      Shri-Ramachandram sharanam prapadye
    en: >-
      The delight of the world, steadfast on the field of battle, lotus-eyed lord of Raghu's line,
      compassion embodied and the source of mercy: in that Shri Ramachandra I take refuge.
  - hi: |
      मनोजवं मारुततुल्यवेगं
      जितेन्द्रियं बुद्धिमतां वरिष्ठम्।
      वातात्मजं वानरयूथमुख्यं
      श्रीरामदूतं शरणं प्रपद्ये ॥३३॥
    roman: |
      Manojavam maruta-tulya-vegam
      Jitendriyam buddhimatam varishtham
      Vatatmajam vanara-yutha-mukhyam
      Shri-Rama-dutam sharanam prapadye
    en: >-
      Swift as thought and fast as the wind, master of his senses and foremost among the wise, son
      of the Wind and chief of the monkey host: in that messenger of Shri Rama I take refuge.
  - hi: |
      कूजन्तं राम रामेति मधुरं मधुराक्षरम्।
      आरुह्य कविताशाखां वन्दे वाल्मीकिकोकिलम् ॥३४॥
    roman: |
      Kujantam Rama Rameti madhuram madhuraksharam
      Aruhya kavita-shakham vande Valmiki-kokilam
    en: >-
      I bow to Valmiki, the cuckoo who sits on the branch of poetry and sweetly sings the sweet
      syllables "Rama, Rama".
  - hi: |
      आपदामपहर्तारं दातारं सर्वसम्पदाम्।
      लोकाभिरामं श्रीरामं भूयो भूयो नमाम्यहम् ॥३५॥
    roman: |
      Aapadam-apahartaram dataram sarva-sampadam
      Lokabhiramam Shri-Ramam bhuyo bhuyo namamyaham
    en: >-
      Again and again I bow to Shri Rama, who takes away misfortune and gives all prosperity, the
      delight of the world.
  - hi: |
      भर्जनं भवबीजानामर्जनं सुखसम्पदाम्।
      तर्जनं यमदूतानां राम रामेति गर्जनम् ॥३६॥
    roman: |
      Bharjanam bhava-bijanam-arjanam sukha-sampadam
      Tarjanam Yama-dutanam Rama Rameti garjanam
    en: >-
      The cry of "Rama, Rama" burns up the seeds of rebirth, wins happiness and prosperity, and
      frightens away the messengers of Death.
  - hi: |
      रामो राजमणिः सदा विजयते
      रामं रमेशं भजे
      रामेणाभिहता निशाचरचमू
      रामाय तस्मै नमः।
      रामान्नास्ति परायणं परतरं
      रामस्य दासोऽस्म्यहं
      रामे चित्तलयः सदा भवतु मे
      भो राम मामुद्धर ॥३७॥
    roman: |
      Ramo raja-manih sada vijayate
      Ramam Ramesham bhaje
      Ramenabhihata nishachara-chamu
      Ramaya tasmai namah
      Raman-nasti parayanam parataram
      Ramasya dasosmyaham
      Rame chitta-layah sada bhavatu me
      Bho Rama mam-uddhara
    en: >-
      Rama, the jewel of kings, is ever victorious. I worship Rama, the lord of Lakshmi. By Rama the
      demon army was destroyed; to that Rama I bow. There is no higher refuge than Rama, and I am
      Rama's servant. May my mind be ever absorbed in Rama. O Rama, lift me up!
  - hi: |
      राम रामेति रामेति रमे रामे मनोरमे।
      सहस्रनाम तत्तुल्यं रामनाम वरानने ॥३८॥
    roman: |
      Rama Rameti Rameti rame Raame manorame
      Sahasra-nama tat-tulyam Rama-nama varanane
    en: >-
      Shiva says to Parvati: Repeating "Rama, Rama, Rama", I delight in Rama, who charms the heart.
      O lovely-faced one, the name of Rama is equal to the thousand names of Vishnu.
