category: aarti
deity: kali
language: hi
title:
  hi: काली आरती
  roman: Kali Aarti
  en: Kali Aarti
alternativeTitles:
  [
    Mangal Ki Seva Sun Meri Deva,
    मंगल की सेवा सुन मेरी देवा,
    Kali Mata Ki Aarti,
    Mahakali Aarti,
    Jai Kali Kalyan Kare,
    काली माता की आरती,
    जय काली कल्याण करे,
  ]
occasion:
  hi: माँ काली की पूजा में, विशेषकर नवरात्रि, काली-पूजा और जागरण में गाई जाती है।
  en: Sung in the worship of Mother Kali, especially during Navratri, at Kali Puja and in night vigils.
verses:
  - hi: |
      मंगल की सेवा सुन मेरी देवा,
      हाथ जोड़ तेरे द्वार खड़े।
      पान-सुपारी ध्वजा-नारियल,
      ले ज्वाला तेरी भेंट धरे॥
      सुन जगदंबे न कर बिलंबे,
      संतन के भंडार भरे।
      संतन प्रतिपाली सदा खुशाली,
      जय काली कल्याण करे॥
    roman: |
      Mangal ki seva sun meri Deva
      Haath jod tere dwar khade
      Paan-supari dhwaja-nariyal
      Le Jwala teri bhent dhare
      Sun Jagdambe na kar bilambe
      Santan ke bhandar bhare
      Santan pratipali sada khushali
      Jai Kali kalyan kare
    en: >-
      Hear this Tuesday's worship, my Goddess; we stand at your door with folded hands. We bring
      betel leaf and areca nut, a banner and a coconut, and lay them before you, O Jwala. Hear
      us, Mother of the world, and do not delay; you fill the stores of the saints. Guardian of
      the saints, ever bringing gladness: glory to Kali, who works our good.
  - hi: |
      बुद्ध विधाता तू जगमाता,
      मेरा कारज सिद्ध करे।
      चरण-कमल का लिया आसरा,
      शरण तुम्हारी आन परे॥
      जब-जब भीर पड़े भक्तन पर,
      तब-तब आय सहाय करे ॥१॥
      संतन प्रतिपाली सदा खुशाली,
      जय काली कल्याण करे॥
    roman: |
      Buddh vidhata tu jagmata
      Mera kaaraj siddh kare
      Charan-kamal ka liya aasra
      Sharan tumhari aan pare
      Jab-jab bheer pade bhaktan par
      Tab-tab aay sahay kare
      Santan pratipali sada khushali
      Jai Kali kalyan kare
    en: >-
      On Wednesday you are the giver of wisdom, Mother of the world, and you bring my work to
      success. I have taken shelter at your lotus feet and come to you for refuge. Whenever
      trouble falls on your devotees, you come to their aid.
  - hi: |
      गुरु के बार सकल जग मोह्यो,
      तरुणी रूप अनूप धरे।
      माता होकर पुत्र खिलावै,
      कहीं भार्या भोग करे॥
      शुक्र सुखदाई सदा सहाई,
      संत खड़े जयकार करे ॥२॥
      संतन प्रतिपाली सदा खुशाली,
      जय काली कल्याण करे॥
    roman: |
      Guru ke baar sakal jag mohyo
      Taruni roop anoop dhare
      Mata hokar putra khilavai
      Kahin bharya bhog kare
      Shukra sukhdai sada sahaai
      Sant khade jaikar kare
      Santan pratipali sada khushali
      Jai Kali kalyan kare
    en: >-
      On Thursday you enchanted the whole world, taking the matchless form of a young woman.
      Here as a mother you play with your child; there as a wife you share life's joys. On
      Friday you give happiness, ever our helper, and the saints stand and hail you.
  - hi: |
      ब्रह्मा विष्णु महेस फल लिए,
      भेंट देन तव द्वार खड़े।
      अटल सिंहासन बैठी माता,
      सिर सोने का छत्र फिरे॥
      वार शनिश्चर कुंकुम बरणी,
      जब लुंकड़ पर हुकुम करे ॥३॥
      संतन प्रतिपाली सदा खुशाली,
      जय काली कल्याण करे॥
    roman: |
      Brahma Vishnu Mahes phal liye
      Bhent den tav dwar khade
      Atal sinhasan baithi Mata
      Sir sone ka chhatra phire
      Vaar Shanishchar kunkum barni
      Jab Lunkad par hukum kare
      Santan pratipali sada khushali
      Jai Kali kalyan kare
    en: >-
      Brahma, Vishnu and Mahesh stand at your door with fruit to offer. The Mother sits on an
      unshakeable throne, and a golden parasol turns above her head. On Saturday she is the
      colour of kumkum, as she gives her orders to her attendant Lunkad.
  - hi: |
      खड्ग खपर त्रैशूल हाथ लिए,
      रक्तबीज कूँ भस्म करे।
      शुंभ निशुंभ क्षणहि में मारे,
      महिषासुर को पकड़ दले॥
      आदित वारी आदि भवानी,
      जन अपने का कष्ट हरे ॥४॥
      संतन प्रतिपाली सदा खुशाली,
      जय काली कल्याण करे॥
    roman: |
      Khadg khapar traishool haath liye
      Raktabeej koon bhasm kare
      Shumbh Nishumbh kshanahi mein maare
      Mahishasur ko pakad dale
      Aadit vaari aadi Bhavani
      Jan apne ka kasht hare
      Santan pratipali sada khushali
      Jai Kali kalyan kare
    en: >-
      With sword, skull bowl and trident in hand, she turns Raktabij to ashes. She slew Shumbh
      and Nishumbh in an instant, and seized and crushed Mahishasur. On Sunday the primal
      Bhavani takes away the suffering of her own.
  - hi: |
      कुपित होय कर दानव मारे,
      चंड मुंड सब चूर करे।
      जब तुम देखौ दया रूप हो,
      पल में संकट दूर टरे॥
      सोम स्वभाव धर्यो मेरी माता,
      जन की अर्ज कबूल करे ॥५॥
      संतन प्रतिपाली सदा खुशाली,
      जय काली कल्याण करे॥
    roman: |
      Kupit hoy kar danav maare
      Chand Mund sab choor kare
      Jab tum dekhau daya roop ho
      Pal mein sankat door tare
      Som swabhav dharyo meri Mata
      Jan ki arj kabool kare
      Santan pratipali sada khushali
      Jai Kali kalyan kare
    en: >-
      In wrath you slew the demons and ground Chand and Mund to dust. When you look on us in
      your merciful form, trouble departs in a moment. On Monday my Mother is gentle as the
      moon, and grants her servant's plea.
  - hi: |
      सात बार की महिमा बरनी,
      सब गुण कौन बखान करे।
      सिंह पीठ पर चढ़ी भवानी,
      अटल भवन में राज्य करे॥
      दर्शन पावें मंगल गावें,
      सिध साधक तेरी भेंट धरे ॥६॥
      संतन प्रतिपाली सदा खुशाली,
      जय काली कल्याण करे॥
    roman: |
      Saat baar ki mahima barni
      Sab gun kaun bakhan kare
      Sinh peeth par chadhi Bhavani
      Atal bhavan mein rajya kare
      Darshan paaven mangal gaaven
      Sidh sadhak teri bhent dhare
      Santan pratipali sada khushali
      Jai Kali kalyan kare
    en: >-
      I have told the glory of the seven days, but who could tell all your virtues? Mounted on
      the lion's back, Bhavani reigns in her everlasting palace. Adepts and seekers behold you,
      sing songs of blessing and lay their offerings before you.
  - hi: |
      ब्रह्मा वेद पढ़े तेरे द्वारे,
      शिवशंकर हरि ध्यान करे।
      इंद्र कृष्ण तेरी करैं आरती,
      चमर कुबेर डुलाय करे॥
      जय जननी जय मातु भवानी,
      अचल भवन में राज्य करे ॥७॥
      संतन प्रतिपाली सदा खुशाली,
      जय काली कल्याण करे॥
    roman: |
      Brahma Ved padhe tere dware
      Shivshankar Hari dhyan kare
      Indra Krishna teri karain aarti
      Chamar Kuber dulay kare
      Jai janani jai matu Bhavani
      Achal bhavan mein rajya kare
      Santan pratipali sada khushali
      Jai Kali kalyan kare
    en: >-
      Brahma recites the Vedas at your door, and Shiv Shankar and Hari meditate on you. Indra
      and Krishna offer your aarti, and Kuber waves the whisk. Glory to you who bore us, glory
      to Mother Bhavani, who reigns in her unchanging palace.
