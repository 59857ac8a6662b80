category: stotram
deity: ganga
language: sa
title:
  hi: श्री गङ्गा स्तोत्रम्
  roman: Shri Ganga Stotram
  en: Ganga Stotram
alternativeTitles: [Devi Sureshvari Bhagavati Gange, Ganga Stuti, देवि सुरेश्वरि भगवति गंगे, गंगा स्तोत्र]
author:
  hi: आदि शंकराचार्य
  en: Adi Shankaracharya
occasion:
  hi: गंगा स्नान के समय, गंगा सप्तमी और गंगा दशहरा पर इसका पाठ किया जाता है।
  en: Recited when bathing in the Ganga, on Ganga Saptami and on Ganga Dussehra.
verses:
  - hi: |
      देवि सुरेश्वरि भगवति गङ्गे
      त्रिभुवनतारिणि तरलतरङ्गे।
      शङ्करमौलिविहारिणि विमले
      मम मतिरास्तां तव पदकमले ॥१॥
    roman: |
      Devi sureshvari bhagavati Gange
      Tribhuvana-tarini tarala-tarange
      Shankara-mauli-viharini vimale
      Mama matir-astam tava pada-kamale
    en: >-
      O Goddess, queen of the gods, blessed Ganga, saviour of the three worlds, with your rippling
      waves; O pure one who play on Shankara's head, may my mind rest at your lotus feet.
  - hi: |
      भागीरथि सुखदायिनि मातस्-
      तव जलमहिमा निगमे ख्यातः।
      नाहं जाने तव महिमानं
      पाहि कृपामयि मामज्ञानम् ॥२॥
    roman: |
      Bhagirathi sukha-dayini matas
      Tava jala-mahima nigame khyatah
      Naham jaane tava mahimanam
      Pahi kripamayi mam-agyanam
    en: >-
      O Bhagirathi, Mother who give happiness, the glory of your water is proclaimed in the Vedas. I
      do not know your greatness. O merciful one, protect me in my ignorance.
  - hi: |
      हरिपदपाद्यतरङ्गिणि गङ्गे
      हिमविधुमुक्ताधवलतरङ्गे।
      दूरीकुरु मम दुष्कृतिभारं
      कुरु कृपया भवसागरपारम् ॥३॥
    roman: |
      Hari-pada-padya-tarangini Gange
      Hima-vidhu-mukta-dhavala-tarange
      Duri-kuru mama dushkriti-bharam
      Kuru kripaya bhava-sagara-param
    en: >-
      O Ganga, river of the water that washed Hari's feet, with waves as white as snow, the moon and
      pearls, take away the burden of my misdeeds, and in your mercy carry me across the ocean of
      worldly life.
  - hi: |
      तव जलममलं येन निपीतं
      परमपदं खलु तेन गृहीतम्।
      मातर्गङ्गे त्वयि यो भक्तः
      किल तं द्रष्टुं न यमः शक्तः ॥४॥
    roman: |
      Tava jalam-amalam yena nipitam
      Parama-padam khalu tena grihitam
      Matar-Gange tvayi yo bhaktah
      Kila tam drashtum na Yamah shaktah
    en: >-
      Whoever has drunk your pure water has surely gained the highest state. Mother Ganga, Yama
      cannot so much as look upon one who is devoted to you.
  - hi: |
      पतितोद्धारिणि जाह्नवि गङ्गे
      खण्डितगिरिवरमण्डितभङ्गे।
      भीष्मजननि हे मुनिवरकन्ये
      पतितनिवारिणि त्रिभुवनधन्ये ॥५॥
    roman: |
      Patitoddharini Jahnavi Gange
      Khandita-giri-vara-mandita-bhange
      Bhishma-janani he muni-vara-kanye
      Patita-nivarini tribhuvana-dhanye
    en: >-
      O Jahnavi, Ganga, you raise up the fallen, and your waves are lovely as they cleave the great
      mountains. O mother of Bhishma, daughter of the great sage, rescuer of the fallen, you are
      blessed in all three worlds.
  - hi: |
      कल्पलतामिव फलदां लोके
      प्रणमति यस्त्वां न पतति शोके।
      पारावारविहारिणि गङ्गे
      विमुखयुवतिकृततरलापाङ्गे ॥६॥
    roman: |
      Kalpa-latam-iva phaladam loke
      Pranamati yas-tvam na patati shoke
      Paravara-viharini Gange
      Vimukha-yuvati-krita-taralapange
    en: >-
      You bear fruit in this world like the wish-granting vine, and whoever bows to you does not
      fall into sorrow. O Ganga, you play with the ocean, your waves darting like the sidelong
      glances of a maiden who turns away.
  - hi: |
      तव चेन्मातः स्रोतःस्नातः
      पुनरपि जठरे सोऽपि न जातः।
      नरकनिवारिणि जाह्नवि गङ्गे
      कलुषविनाशिनि महिमोत्तुङ्गे ॥७॥
    roman: |
      Tava chen-matah srotah-snatah
      Punarapi jathare sopi na jatah
      Naraka-nivarini Jahnavi Gange
      Kalusha-vinashini mahimottunge
    en: >-
      Mother, whoever has bathed in your stream is never again born from a womb. O Jahnavi, Ganga,
      you save from hell and destroy impurity, and your glory towers high.
  - hi: |
      पुनरसदङ्गे पुण्यतरङ्गे
      जय जय जाह्नवि करुणापाङ्गे।
      इन्द्रमुकुटमणिराजितचरणे
      सुखदे शुभदे भृत्यशरण्ये ॥८॥
    roman: |
      Punar-asad-ange punya-tarange
      Jaya jaya Jahnavi karunapange
      Indra-mukuta-mani-rajita-charane
      Sukhade shubhade bhritya-sharanye
    en: >-
      You free us from taking a body again, and your waves are holy. Victory, victory to you,
      Jahnavi of the compassionate glance! Your feet shine with the jewels of Indra's crown, O giver
      of happiness and good, refuge of your servants.
  - hi: |
      रोगं शोकं तापं पापं
      हर मे भगवति कुमतिकलापम्।
      त्रिभुवनसारे वसुधाहारे
      त्वमसि गतिर्मम खलु संसारे ॥९॥
    roman: |
      Rogam shokam tapam papam
      Hara me bhagavati kumati-kalapam
      Tribhuvana-sare vasudha-hare
      Tvam-asi gatir-mama khalu samsare
    en: >-
      Blessed one, take away my sickness, sorrow, pain and sin, and all my evil thoughts. Essence of
      the three worlds, necklace of the earth, you alone are my refuge in this life.
  - hi: |
      अलकानन्दे परमानन्दे
      कुरु करुणामयि कातरवन्द्ये।
      तव तटनिकटे यस्य निवासः
      खलु वैकुण्ठे तस्य निवासः ॥१०॥
    roman: |
      Alakanande paramanande
      Kuru karunamayi katara-vandye
      Tava tata-nikate yasya nivasah
      Khalu Vaikunthe tasya nivasah
    en: >-
      O Alakananda, highest bliss, whom the distressed revere, show me your compassion. Whoever
      lives beside your banks truly lives in Vaikuntha.
  - hi: |
      वरमिह नीरे कमठो मीनः
      किं वा तीरे शरटः क्षीणः।
      अथवा श्वपचो मलिनो दीनस्-
      तव न हि दूरे नृपतिकुलीनः ॥११॥
    roman: |
      Varam-iha neere kamatho minah
      Kim va teere sharatah kshinah
      Athava shvapacho malino dinas
      Tava na hi doore nripati-kulinah
    en: >-
      Better to be a turtle or a fish in your waters, or a frail lizard on your bank, or a poor and
      lowly outcast near you, than a high-born king far away.
  - hi: |
      भो भुवनेश्वरि पुण्ये धन्ये
      देवि द्रवमयि मुनिवरकन्ये।
      गङ्गास्तवमिमममलं नित्यं
      पठति नरो यः स जयति सत्यम् ॥१२॥
    roman: |
      Bho bhuvaneshvari punye dhanye
      Devi dravamayi muni-vara-kanye
      Ganga-stavam-imam-amalam nityam
      Pathati naro yah sa jayati satyam
    en: >-
      O queen of the world, holy and blessed, Goddess in flowing form, daughter of the great sage:
      whoever daily recites this pure hymn to Ganga is truly victorious.
  - hi: |
      येषां हृदये गङ्गाभक्तिस्-
      तेषां भवति सदा सुखमुक्तिः।
      मधुराकान्तापज्झटिकाभिः
      परमानन्दकलितललिताभिः ॥१३॥
    roman: |
      Yesham hridaye Ganga-bhaktis
      Tesham bhavati sada sukha-muktih
      Madhura-kanta-pajjhatikabhih
      Paramananda-kalita-lalitabhih
    en: >-
      Those who have devotion to Ganga in their hearts always find happiness and liberation. In
      sweet and lovely pajjhatika verses, graceful and filled with the highest bliss,
  - hi: |
      गङ्गास्तोत्रमिदं भवसारं
      वाञ्छितफलदं विमलं सारम्।
      शङ्करसेवकशङ्कररचितं
      पठति सुखी स्तव इति च समाप्तः ॥१४॥
    roman: |
      Ganga-stotram-idam bhava-saram
      Vanchhita-phaladam vimalam saram
      Shankara-sevaka-Shankara-rachitam
      Pathati sukhi stava iti cha samaptah
    en: >-
      this hymn to Ganga, the pure essence of life and giver of every wished-for fruit, was composed
      by Shankara, the servant of Lord Shankara. Whoever recites it is happy. And so the hymn ends.
