category: stotram
deity: hanuman
language: awa
title:
  hi: बजरंग बाण
  roman: Bajrang Baan
  en: Bajrang Baan
alternativeTitles:
  [Jai Hanumant Sant Hitkari, जय हनुमंत संत हितकारी, Nishchay Prem Prateeti Te, निश्चय प्रेम प्रतीति ते, Bajrang Ban]
occasion:
  hi: इसका पाठ भय या संकट के समय रक्षा के लिए, प्रायः मंगलवार और शनिवार को किया जाता है।
  en: Recited for protection in times of fear or trouble, usually on Tuesdays and Saturdays.
verses:
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      निश्चय प्रेम प्रतीति ते
      विनय करैं सनमान।
      तेहि के कारज सकल शुभ
      सिद्ध करैं हनुमान॥
    roman: |
      Nishchay prem prateeti te
      Vinay karain sanman
      Tehi ke kaaraj sakal shubh
      Siddh karain Hanuman
    en: >-
      For those who pray reverently, with firm love and faith, Hanuman brings every good work to
      fulfilment.
  - heading: { hi: चौपाई, roman: Chaupai, en: Chaupai }
    hi: |
      जय हनुमंत संत हितकारी।
      सुनि लीजै प्रभु अरज हमारी ॥१॥
    roman: |
      Jai Hanumant sant hitkari
      Suni leejai Prabhu araj hamari
    en: >-
      Victory to you, Hanuman, friend of the saints. Hear my plea, Lord.
  - hi: |
      जन के काज विलंब न कीजै।
      आतुर दौरि महा सुख दीजै ॥२॥
    roman: |
      Jan ke kaaj vilamb na keejai
      Aatur dauri maha sukh deejai
    en: >-
      Do not delay in your servant's cause. Run to me swiftly and give me great joy,
  - hi: |
      जैसे कूदि सिंधु वहि पारा।
      सुरसा बदन पैठि विस्तारा ॥३॥
    roman: |
      Jaise koodi sindhu vahi para
      Sursa badan paithi vistara
    en: >-
      just as you leapt to the far side of the ocean, and entered Surasa's gaping mouth.
  - hi: |
      आगे जाय लंकिनी रोका।
      मारेहु लात गई सुरलोका ॥४॥
    roman: |
      Aage jaay Lankini roka
      Maarehu laat gayi surloka
    en: >-
      Further on Lankini barred your way. You struck her with your foot, and she went to the world
      of the gods.
  - hi: |
      जाय विभीषण को सुख दीन्हा।
      सीता निरखि परम पद लीन्हा ॥५॥
    roman: |
      Jaay Vibhishan ko sukh dinha
      Sita nirakhi param pad linha
    en: >-
      You went and brought joy to Vibhishan, and on seeing Sita attained the highest state.
  - hi: |
      बाग उजारि सिंधु महँ बोरा।
      अति आतुर यमकातर तोरा ॥६॥
    roman: |
      Baag ujari sindhu mahan bora
      Ati aatur Yamkatar tora
    en: >-
      You laid waste the garden and sank it in the sea, and with great speed broke the blade of
      Death.
  - hi: |
      अक्षय कुमार मारि संहारा।
      लूम लपेटि लंक को जारा ॥७॥
    roman: |
      Akshay Kumar maari sanhara
      Loom lapeti Lank ko jara
    en: >-
      You struck and slew Akshay Kumar, and with your wrapped tail set Lanka ablaze.
  - hi: |
      लाह समान लंक जरि गई।
      जय जय धुनि सुरपुर महँ भई ॥८॥
    roman: |
      Laah samaan Lank jari gayi
      Jai jai dhuni surpur mahan bhayi
    en: >-
      Lanka burned like lac, and cries of “Victory, victory!” rang out in the city of the gods.
  - hi: |
      अब विलंब केहि कारण स्वामी।
      कृपा करहु उर अंतर्यामी ॥९॥
    roman: |
      Ab vilamb kehi kaaran swami
      Kripa karahu ur antaryami
    en: >-
      Why do you delay now, Master? Be gracious, you who know my inmost heart.
  - hi: |
      जय जय लखन प्राण के दाता।
      आतुर होइ दुख करहु निपाता ॥१०॥
    roman: |
      Jai jai Lakhan pran ke data
      Aatur hoi dukh karahu nipata
    en: >-
      Victory, victory to you who gave Lakshman his life. Make haste and destroy my sorrow.
  - hi: |
      जय गिरिधर जय जय सुख सागर।
      सुर समूह समरथ भट नागर ॥११॥
    roman: |
      Jai Giridhar jai jai sukh sagar
      Sur samooh samrath bhat naagar
    en: >-
      Victory to the bearer of the mountain. Victory, victory to the ocean of joy, the able and
      skilful warrior among the host of gods.
  - hi: |
      ॐ हनु हनु हनु हनुमंत हठीले।
      बैरिहिं मारु बज्र की कीले ॥१२॥
    roman: |
      Om hanu hanu hanu Hanumant hatheele
      Bairihin maaru bajra ki keele
    en: >-
      Om, strike, strike, strike, unyielding Hanuman! Smite the enemy with spikes hard as the
      thunderbolt.
  - hi: |
      गदा बज्र लै बैरिहिं मारो।
      महाराज प्रभु दास उबारो ॥१३॥
    roman: |
      Gada bajra lai bairihin maaro
      Maharaj Prabhu daas ubaro
    en: >-
      Take up your mace and thunderbolt and strike the enemy. Great King and Lord, rescue your
      servant.
  - hi: |
      ॐकार हुंकार महाप्रभु धावो।
      बज्र गदा हनु विलंब न लावो ॥१४॥
    roman: |
      Omkar hunkar Mahaprabhu dhavo
      Bajra gada hanu vilamb na lavo
    en: >-
      Roaring the sound of Om, rush forth, great Lord. Strike with thunderbolt and mace, and do not
      delay.
  - hi: |
      ॐ ह्रीं ह्रीं ह्रीं हनुमंत कपीसा।
      ॐ हुं हुं हुं हनु अरि उर शीशा ॥१५॥
    roman: |
      Om hreem hreem hreem Hanumant Kapisa
      Om hum hum hum hanu ari ur sheesha
    en: >-
      Om hreem hreem hreem, Hanuman, lord of the monkeys! Om hum hum hum, strike the enemy's chest
      and head!
  - hi: |
      सत्य होहु हरि शपथ पाय के।
      रामदूत धरु मारु धाय के ॥१६॥
    roman: |
      Satya hohu Hari shapath paay ke
      Ramdoot dharu maaru dhaay ke
    en: >-
      Be true to the oath laid on you in Hari's name. Messenger of Ram, rush in, seize and strike.
  - hi: |
      जय जय जय हनुमंत अगाधा।
      दुख पावत जन केहि अपराधा ॥१७॥
    roman: |
      Jai jai jai Hanumant agadha
      Dukh paavat jan kehi apradha
    en: >-
      Victory, victory, victory to you, unfathomable Hanuman. For what offence does your servant
      suffer?
  - hi: |
      पूजा जप तप नेम अचारा।
      नहिं जानत कछु दास तुम्हारा ॥१८॥
    roman: |
      Pooja jap tap nem achara
      Nahin jaanat kachhu daas tumhara
    en: >-
      Your servant knows nothing of worship, chanting, austerity, observance or rules of conduct.
  - hi: |
      वन उपवन मग गिरि गृह माहीं।
      तुम्हरे बल हम डरपत नाहीं ॥१९॥
    roman: |
      Van upvan mag giri grih mahin
      Tumhare bal ham darpat nahin
    en: >-
      In forest or garden, on the road, on the mountain or at home, by your strength I am not
      afraid.
  - hi: |
      पाँय परौं कर जोरि मनावौं।
      यहि अवसर अब केहि गोहरावौं ॥२०॥
    roman: |
      Paany paraun kar jori manavaun
      Yahi avsar ab kehi gohravaun
    en: >-
      I fall at your feet and entreat you with folded hands. To whom else can I call in this hour?
  - hi: |
      जय अंजनि कुमार बलवंता।
      शंकर सुवन बीर हनुमंता ॥२१॥
    roman: |
      Jai Anjani kumar balvanta
      Shankar suvan beer Hanumanta
    en: >-
      Victory to the mighty son of Anjani, brave Hanuman, offspring of Shankar.
  - hi: |
      बदन कराल काल कुल घालक।
      राम सहाय सदा प्रतिपालक ॥२२॥
    roman: |
      Badan karal Kaal kul ghalak
      Ram sahay sada pratipalak
    en: >-
      Terrible of face, destroyer of Death's brood, you are Ram's helper and our constant protector.
  - hi: |
      भूत प्रेत पिशाच निशाचर।
      अग्नि बैताल काल मारीमर ॥२३॥
    roman: |
      Bhoot pret pishach nishachar
      Agni baital kaal marimar
    en: >-
      Ghosts, spirits, fiends and prowlers of the night, fire ghouls, death and pestilence:
  - hi: |
      इन्हें मारु तोहि शपथ राम की।
      राखु नाथ मरजाद नाम की ॥२४॥
    roman: |
      Inhein maaru tohi shapath Ram ki
      Rakhu Nath marjad naam ki
    en: >-
      strike them down, I charge you by Ram. Uphold the honour of your name, Lord.
  - hi: |
      जनकसुता हरि दास कहावो।
      ताकी शपथ विलंब न लावो ॥२५॥
    roman: |
      Janaksuta Hari daas kahavo
      Taki shapath vilamb na lavo
    en: >-
      You are called the servant of Janak's daughter and of Hari. I charge you by them: do not
      delay.
  - hi: |
      जय जय जय धुनि होत अकाशा।
      सुमिरत होत दुसह दुख नाशा ॥२६॥
    roman: |
      Jai jai jai dhuni hot akasha
      Sumirat hot dusah dukh nasha
    en: >-
      “Victory, victory, victory!” resounds in the sky. When you are remembered, unbearable sorrow
      is destroyed.
  - hi: |
      चरण शरण कर जोरि मनावौं।
      यहि अवसर अब केहि गोहरावौं ॥२७॥
    roman: |
      Charan sharan kar jori manavaun
      Yahi avsar ab kehi gohravaun
    en: >-
      Sheltering at your feet, I entreat you with folded hands. To whom else can I call in this
      hour?
  - hi: |
      उठु उठु चलु तोहि राम दुहाई।
      पाँय परौं कर जोरि मनाई ॥२८॥
    roman: |
      Uthu uthu chalu tohi Ram duhaai
      Paany paraun kar jori manaai
    en: >-
      Arise, arise and come, I implore you in Ram's name. I fall at your feet and entreat you with
      folded hands.
  - hi: |
      ॐ चं चं चं चं चपल चलंता।
      ॐ हनु हनु हनु हनु हनुमंता ॥२९॥
    roman: |
      Om cham cham cham cham chapal chalanta
      Om hanu hanu hanu hanu Hanumanta
    en: >-
      Om cham cham cham cham, you who move so swiftly! Om, strike, strike, strike, strike, Hanuman!
  - hi: |
      ॐ हं हं हाँक देत कपि चंचल।
      ॐ सं सं सहमि पराने खल दल ॥३०॥
    roman: |
      Om ham ham haank det Kapi chanchal
      Om sam sam sahami parane khal dal
    en: >-
      Om ham ham, the nimble monkey roars. Om sam sam, the hordes of the wicked flee in terror.
  - hi: |
      अपने जन को तुरत उबारो।
      सुमिरत होय आनंद हमारो ॥३१॥
    roman: |
      Apne jan ko turat ubaro
      Sumirat hoy anand hamaro
    en: >-
      Rescue your own servant at once. In remembering you is my joy.
  - hi: |
      यह बजरंग बाण जेहि मारै।
      ताहि कहो फिर कौन उबारै ॥३२॥
    roman: |
      Yah Bajrang Baan jehi maarai
      Tahi kaho phir kaun ubarai
    en: >-
      Tell me, who can save anyone whom this arrow of Bajrang strikes?
  - hi: |
      पाठ करै बजरंग बाण की।
      हनुमत रक्षा करैं प्राण की ॥३३॥
    roman: |
      Paath karai Bajrang Baan ki
      Hanumat raksha karain pran ki
    en: >-
      Hanuman guards the life of whoever recites the Bajrang Baan.
  - hi: |
      यह बजरंग बाण जो जापै।
      तेहि ते भूत प्रेत सब काँपै ॥३४॥
    roman: |
      Yah Bajrang Baan jo jaapai
      Tehi te bhoot pret sab kaanpai
    en: >-
      All ghosts and spirits tremble before one who chants this Bajrang Baan.
  - hi: |
      धूप देय अरु जपै हमेशा।
      ताके तन नहिं रहै कलेशा ॥३५॥
    roman: |
      Dhoop dey aru japai hamesha
      Taake tan nahin rahai kalesha
    en: >-
      No affliction remains in the body of one who offers incense and chants it always.
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      प्रेम प्रतीतिहिं कपि भजै
      सदा धरै उर ध्यान।
      तेहि के कारज सकल शुभ
      सिद्ध करैं हनुमान॥
    roman: |
      Prem prateetihin Kapi bhajai
      Sada dharai ur dhyan
      Tehi ke kaaraj sakal shubh
      Siddh karain Hanuman
    en: >-
      For one who worships him with love and faith, and always holds him in the heart, Hanuman
      brings every good work to fulfilment.
