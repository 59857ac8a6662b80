makar-sankranti:
  name: { en: Makar Sankranti, hi: मकर संक्रांति }
  aliases: [Makara Sankranti, Makar Sankranthi, Uttarayan]
  deity: surya
  description:
    en: >-
      The Sun enters Makara (Capricorn), and the day is honoured as the start of its northward
      course. People bathe in sacred rivers, offer water to the Sun, give in charity and share
      sweets of sesame and jaggery. In many places the sky fills with kites.
    hi: >-
      इस दिन सूर्य मकर राशि में प्रवेश करते हैं और इसे उत्तरायण का आरंभ माना जाता है। लोग पवित्र
      नदियों में स्नान करके सूर्य को अर्घ्य देते हैं, दान करते हैं और तिल-गुड़ बाँटते हैं। कई जगह
      पतंगें उड़ाई जाती हैं।
  prayers: [surya-mantra, aditya-hridayam, gayatri-mantra, gange-cha-yamune]
  # Drik Panchang's Odia calendar, as transcribed in sakti1977/Odia-Panchang.
  otherDates: ['2027-01-14']

mauni-amavasya:
  name: { en: Mauni Amavasya, hi: मौनी अमावस्या }
  aliases: [Mauni Amavas, Maghi Amavasya]
  deity: ganga
  description:
    en: >-
      This new moon is a day of silence and inward reflection. Devotees keep a vow of silence, bathe
      in the Ganga or another sacred river, and give in charity. It is the chief bathing day of the
      Magh Mela at Prayagraj.
    hi: >-
      यह अमावस्या मौन और आत्मचिंतन का दिन है। श्रद्धालु मौन व्रत रखते हैं, गंगा या किसी पवित्र नदी
      में स्नान करते हैं और दान देते हैं। यह प्रयागराज के माघ मेले का प्रमुख स्नान पर्व है।
  prayers: [gange-cha-yamune, ganga-stotram, ganga-aarti]

vasant-panchami:
  name: { en: Vasant Panchami, hi: वसंत पंचमी }
  aliases: [Basant Panchami, Vasanta Panchami, Saraswati Puja, Sri Panchami, Shri Panchami]
  deity: saraswati
  description:
    en: >-
      Vasant Panchami welcomes spring and honours Saraswati, goddess of learning and the arts.
      People wear yellow and place books and instruments before her. Young children are often taught
      their first letters on this day.
    hi: >-
      वसंत पंचमी पर वसंत का स्वागत और विद्या तथा कला की देवी सरस्वती का पूजन होता है। लोग पीले
      वस्त्र पहनते हैं और पुस्तकें तथा वाद्य देवी के सामने रखते हैं। छोटे बच्चों का विद्यारंभ भी
      प्रायः इसी दिन कराया जाता है।
  prayers: [ya-kundendu, saraswati-namastubhyam, saraswati-aarti]

ratha-saptami:
  name: { en: Ratha Saptami, hi: रथ सप्तमी }
  aliases: [Rath Saptami, Surya Jayanti, Achala Saptami]
  deity: surya
  description:
    en: >-
      Kept as the birthday of Surya, Ratha Saptami honours the Sun in his chariot of seven horses.
      Devotees bathe at first light, offer water to the rising sun and pray for good health.
    hi: >-
      सूर्य जयंती के रूप में मनाई जाने वाली रथ सप्तमी पर सात घोड़ों के रथ पर विराजमान सूर्यदेव की
      पूजा होती है। श्रद्धालु अरुणोदय में स्नान करके उगते सूर्य को अर्घ्य देते हैं और आरोग्य की
      प्रार्थना करते हैं।
  prayers: [aditya-hridayam, surya-mantra, gayatri-mantra]

maha-shivaratri:
  name: { en: Maha Shivaratri, hi: महाशिवरात्रि }
  aliases: [Mahashivaratri, Maha Shivratri, Mahashivratri, Shivaratri, Shivratri]
  deity: shiv
  description:
    en: >-
      The great night of Shiva recalls his appearance as a pillar of light and his marriage to
      Parvati. Devotees fast, bathe the Shivalinga with water and milk, offer bel leaves and keep
      vigil through the four watches of the night.
    hi: >-
      महाशिवरात्रि भगवान शिव के ज्योतिर्लिंग रूप में प्रकट होने और शिव-पार्वती विवाह का पर्व है।
      भक्त व्रत रखते हैं, जल और दूध से शिवलिंग का अभिषेक करते हैं, बेलपत्र चढ़ाते हैं और रात के
      चारों प्रहर जागरण करते हैं।
  prayers: [mahamrityunjaya-mantra, shiv-aarti, shiv-chalisa, lingashtakam, rudrashtakam]

holika-dahan:
  name: { en: Holika Dahan, hi: होलिका दहन }
  aliases: [Holika Dahana, Chhoti Holi, Choti Holi]
  deity: vishnu
  description:
    en: >-
      On the eve of Holi, bonfires recall how Prahlada's devotion to Vishnu kept him safe in the
      flames that consumed Holika. Families gather after sunset to walk around the fire and offer
      new grain and coconut.
    hi: >-
      होली से पहले की रात जलाई जाने वाली अग्नि याद दिलाती है कि विष्णु-भक्त प्रह्लाद सुरक्षित रहे और
      होलिका जल गई। सूर्यास्त के बाद परिवार अग्नि की परिक्रमा करते हैं और नई बालियाँ तथा नारियल
      अर्पित करते हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, achyutashtakam]
  # Drik Panchang for Bhubaneswar, as transcribed in sakti1977/Odia-Panchang.
  otherDates: ['2027-03-21']

holi:
  name: { en: Holi, hi: होली }
  aliases: [Dhulandi, Dhuleti, Rangwali Holi, Dolyatra, Dol Jatra]
  deity: krishna
  description:
    en: >-
      The festival of colours celebrates spring and the playful love of Radha and Krishna. People
      greet one another with gulal, sing Holi songs, share gujiya and set old quarrels aside.
    hi: >-
      रंगों का यह त्योहार वसंत और राधा-कृष्ण के प्रेम का उत्सव है। लोग एक-दूसरे को गुलाल लगाते हैं,
      फाग गाते हैं, गुझिया बाँटते हैं और पुराने मनमुटाव भुला देते हैं।
  prayers: [kunj-bihari-aarti, madhurashtakam, yugal-kishor-aarti, hare-krishna-mahamantra]
  # 2026: the Maharashtra state holiday, as listed in vacanza/holidays.
  # 2027: Drik Panchang for Bhubaneswar, as transcribed in sakti1977/Odia-Panchang.
  otherDates: ['2026-03-03', '2027-03-22']

chaitra-navratri:
  name: { en: Chaitra Navratri, hi: चैत्र नवरात्रि }
  aliases: [Chaitra Navaratri, Vasant Navratri, Chaitra Sukhladi, Chaitra Sukladi]
  deity: durga
  description:
    en: >-
      The nine nights of spring honour the nine forms of Durga and open the Hindu lunar year. They
      begin with the setting up of a sacred pot, continue with fasting and readings of the Durga
      Saptashati, and end with Rama Navami.
    hi: >-
      वसंत की इन नौ रातों में दुर्गा के नौ रूपों की पूजा होती है और हिंदू नववर्ष आरंभ होता है। पहले
      दिन घटस्थापना होती है, फिर व्रत और दुर्गा सप्तशती का पाठ चलता है और राम नवमी पर समापन होता है।
  prayers: [durga-aarti, durga-chalisa, sarva-mangala-mangalye, jayanti-mangala-kali]

gudi-padwa:
  name: { en: Gudi Padwa, hi: गुड़ी पड़वा }
  aliases: [Gudhi Padwa, Gudi Padava, Ugadi, Yugadi]
  deity: universal
  description:
    en: >-
      The lunar new year, known as Ugadi in Telugu and Kannada homes, is held to be the day on which
      Brahma began creation. In Maharashtra and Goa, families raise a gudi, a pole dressed with
      bright cloth and an upturned pot. Neem is eaten with jaggery, for the bitter and the sweet of
      the year ahead.
    hi: >-
      मान्यता है कि चांद्र नववर्ष के इसी दिन ब्रह्मा ने सृष्टि रची थी; तेलुगु और कन्नड़ परिवारों में
      यह उगादि कहलाता है। महाराष्ट्र और गोवा में रंगीन वस्त्र और उलटे कलश से सजी गुड़ी खड़ी की जाती
      है। आने वाले वर्ष के कड़वे-मीठे अनुभवों के प्रतीक के रूप में नीम और गुड़ खाया जाता है।
  prayers: [vakratunda-mahakaya, sukhkarta-dukhharta, sarve-bhavantu-sukhinah]

gangaur:
  name: { en: Gangaur, hi: गणगौर }
  aliases: [Gauri Tritiya, Gangaur Teej]
  deity: parvati
  description:
    en: >-
      Gangaur honours Gauri and Shiva, above all in Rajasthan and Madhya Pradesh. Married women pray
      for their husbands' well-being, and young women for a good marriage. Decorated images of the
      pair are carried in procession with song.
    hi: >-
      गणगौर पर, विशेषकर राजस्थान और मध्य प्रदेश में, गौरी और शिव की पूजा होती है। सुहागिनें पति के
      मंगल की और कन्याएँ अच्छे वर की कामना करती हैं। ईसर-गौर की सजी हुई प्रतिमाओं की सवारी गीत गाते
      हुए निकाली जाती है।
  prayers: [parvati-aarti, sarva-mangala-mangalye, karpura-gauram]

rama-navami:
  name: { en: Rama Navami, hi: राम नवमी }
  aliases: [Ram Navami, Ram Navmi, Ramnavami, Sri Rama Navami]
  deity: ram
  description:
    en: >-
      Rama Navami celebrates the birth of Rama to Kausalya and King Dasharatha in Ayodhya. Devotees
      fast, read the Ramayana or the Ramcharitmanas, and greet the moment of his birth with an aarti
      at midday.
    hi: >-
      राम नवमी अयोध्या में माता कौसल्या और राजा दशरथ के यहाँ श्रीराम के जन्म का उत्सव है। भक्त व्रत
      रखते हैं, रामायण या रामचरितमानस का पाठ करते हैं और दोपहर में जन्म के समय आरती करते हैं।
  prayers: [bhaye-pragat-kripala, shri-ramchandra-kripalu, ram-aarti-jai-janakinatha, ram-raksha-stotram, ram-chalisa]

hanuman-jayanti:
  name: { en: Hanuman Jayanti, hi: हनुमान जयंती }
  aliases: [Hanuman Janmotsav, Hanumath Jayanti]
  deity: hanuman
  description:
    en: >-
      The full moon of Chaitra is kept in much of India as the birthday of Hanuman, Rama's devoted
      servant. Devotees offer sindoor and laddus, and recite the Hanuman Chalisa and the Sundarkand.
    hi: >-
      भारत के अधिकांश भागों में चैत्र पूर्णिमा को रामभक्त हनुमान जी का जन्मोत्सव मनाया जाता है। भक्त
      सिंदूर और लड्डू चढ़ाते हैं तथा हनुमान चालीसा और सुंदरकांड का पाठ करते हैं।
  prayers: [hanuman-chalisa, hanuman-aarti, sankatmochan-hanuman-ashtak, bajrang-baan, manojavam-marutatulyavegam]

akshaya-tritiya:
  name: { en: Akshaya Tritiya, hi: अक्षय तृतीया }
  aliases: [Akshay Tritiya, Akha Teej]
  deity: lakshmi
  description:
    en: >-
      Akshaya means imperishable, and the merit of prayer and giving on this day is believed never
      to fade. People worship Vishnu and Lakshmi, give food and water, buy gold and begin new
      ventures.
    hi: >-
      अक्षय का अर्थ है जिसका कभी क्षय न हो; मान्यता है कि इस दिन के जप और दान का पुण्य सदा बना रहता
      है। लोग विष्णु और लक्ष्मी की पूजा करते हैं, अन्न-जल का दान देते हैं, सोना खरीदते हैं और नए
      कार्य आरंभ करते हैं।
  prayers: [lakshmi-aarti, mahalakshmi-ashtakam, om-jai-jagdish-hare, annapurne-sadapurne]

parashurama-jayanti:
  name: { en: Parashurama Jayanti, hi: परशुराम जयंती }
  aliases: [Parshuram Jayanti, Parashuram Jayanti, Parasuram Jayanti]
  deity: vishnu
  description:
    en: >-
      This is the birthday of Parashurama, the sixth avatar of Vishnu and the son of the sage
      Jamadagni and Renuka. Devotees fast, worship him in the evening and join processions in his
      honour.
    hi: >-
      यह विष्णु के छठे अवतार, ऋषि जमदग्नि और रेणुका के पुत्र परशुराम का जन्मदिवस है। भक्त व्रत रखते
      हैं, प्रदोष काल में पूजा करते हैं और शोभायात्राएँ निकालते हैं।
  prayers: [shantakaram, om-jai-jagdish-hare, mangalam-bhagavan-vishnu]

sita-navami:
  name: { en: Sita Navami, hi: सीता नवमी }
  aliases: [Janaki Navami, Sita Jayanti]
  deity: ram
  description:
    en: >-
      Sita Navami marks the day on which King Janaka found the infant Sita in a furrow while
      ploughing in Mithila. Devotees worship Sita with Rama at midday, and many married women fast
      for their family's well-being.
    hi: >-
      इसी दिन मिथिला में हल चलाते समय राजा जनक को भूमि से सीता जी मिली थीं। भक्त मध्याह्न में
      सीता-राम की पूजा करते हैं और अनेक सुहागिनें परिवार के मंगल के लिए व्रत रखती हैं।
  prayers: [ram-aarti-jai-janakinatha, shri-ramchandra-kripalu, shri-rama-rama-rameti]

narasimha-jayanti:
  name: { en: Narasimha Jayanti, hi: नृसिंह जयंती }
  aliases: [Narsingh Jayanti, Nrisimha Jayanti, Narasimha Chaturdashi]
  deity: vishnu
  description:
    en: >-
      Vishnu burst from a pillar as Narasimha, half man and half lion, to protect Prahlada and slay
      Hiranyakashipu. Devotees fast through the day and worship at dusk, the hour of his appearance.
    hi: >-
      इस दिन भगवान विष्णु प्रह्लाद की रक्षा और हिरण्यकशिपु के वध के लिए खंभे से नृसिंह रूप में प्रकट
      हुए थे। भक्त दिन भर व्रत रखते हैं और उनके प्राकट्य के समय, संध्या को, पूजा करते हैं।
  prayers: [shantakaram, om-jai-jagdish-hare, achyutashtakam]

buddha-purnima:
  name: { en: Buddha Purnima, hi: बुद्ध पूर्णिमा }
  aliases: [Buddha Jayanti, Buddha Pournima, Vesak, Vaishakha Purnima]
  deity: universal
  description:
    en: >-
      The full moon of Vaishakha commemorates the birth, enlightenment and passing of Gautama
      Buddha, whom many Hindus also honour as an avatar of Vishnu. It is kept with meditation,
      charity and kindness to all living beings.
    hi: >-
      वैशाख पूर्णिमा गौतम बुद्ध के जन्म, ज्ञान-प्राप्ति और महापरिनिर्वाण का स्मृति-दिवस है; अनेक
      हिंदू उन्हें विष्णु का अवतार भी मानते हैं। यह दिन ध्यान, दान और सब जीवों पर करुणा के साथ मनाया
      जाता है।
  prayers: [sarve-bhavantu-sukhinah, asato-ma-sadgamaya, dyauh-shanti]

vat-savitri:
  name: { en: Vat Savitri Vrat, hi: वट सावित्री व्रत }
  aliases: [Vat Savitri, Vat Savitri Amavasya, Vat Savitri Puja]
  deity: universal
  description:
    en: >-
      This fast recalls Savitri, whose wisdom and devotion won back the life of her husband Satyavan
      from Yama. Married women wind thread around a banyan tree, hear her story and pray for their
      husbands' long life. In Maharashtra and Gujarat it is kept on the full moon of Jyeshtha
      instead.
    hi: >-
      यह व्रत सावित्री की स्मृति में है, जिन्होंने अपनी बुद्धि और निष्ठा से यमराज से पति सत्यवान के
      प्राण वापस पाए। सुहागिनें वट वृक्ष पर सूत लपेटती हैं, कथा सुनती हैं और पति की दीर्घायु माँगती
      हैं। महाराष्ट्र और गुजरात में यह व्रत ज्येष्ठ पूर्णिमा को रखा जाता है।
  prayers: [sarva-mangala-mangalye, mahamrityunjaya-mantra, om-jai-jagdish-hare]

ganga-dussehra:
  name: { en: Ganga Dussehra, hi: गंगा दशहरा }
  aliases: [Ganga Dashahara, Ganga Dashami, Gangavataran]
  deity: ganga
  description:
    en: >-
      Ganga Dussehra celebrates the descent of the Ganga to earth in answer to Bhagiratha's penance.
      Pilgrims bathe in the river, which is believed to wash away ten kinds of sin on this day, and
      float lamps at the evening aarti.
    hi: >-
      गंगा दशहरा भगीरथ की तपस्या से गंगा के पृथ्वी पर उतरने का पर्व है। मान्यता है कि इस दिन
      गंगा-स्नान से दस प्रकार के पाप धुल जाते हैं। श्रद्धालु संध्या आरती में दीपदान करते हैं।
  prayers: [ganga-aarti, ganga-stotram, gange-cha-yamune]
  # Adhika Jyeshtha. hindunidhi.com, and Drik Panchang for Bhubaneswar, as transcribed in sakti1977/Odia-Panchang.
  otherDates: ['2026-05-25']

rath-yatra:
  name: { en: Jagannath Rath Yatra, hi: जगन्नाथ रथ यात्रा }
  aliases: [Rath Yatra, Ratha Yatra, Rathyatra, Ratha Jatra]
  deity: krishna
  description:
    en: >-
      Jagannath, his brother Balabhadra and his sister Subhadra leave their temple in Puri for the
      Gundicha temple. Devotees pull their three great wooden chariots, and similar processions are
      held in many other cities.
    hi: >-
      भगवान जगन्नाथ अपने भाई बलभद्र और बहन सुभद्रा के साथ पुरी के मंदिर से गुंडिचा मंदिर जाते हैं।
      भक्त लकड़ी के तीन विशाल रथों को खींचते हैं और अनेक दूसरे नगरों में भी रथ यात्राएँ निकलती हैं।
  prayers: [hare-krishna-mahamantra, achyutashtakam, om-jai-jagdish-hare]

guru-purnima:
  name: { en: Guru Purnima, hi: गुरु पूर्णिमा }
  aliases: [Guru Poornima, Vyasa Purnima]
  deity: guru
  description:
    en: >-
      The full moon of Ashadha honours all teachers and is kept as the birthday of Vyasa, who
      arranged the Vedas. Disciples bow to their guru, offer gifts in gratitude and renew their
      commitment to study and practice.
    hi: >-
      आषाढ़ पूर्णिमा गुरुजनों के सम्मान का दिन है और वेदों का विभाजन करने वाले महर्षि व्यास की जयंती
      भी। शिष्य गुरु को प्रणाम करते हैं, दक्षिणा अर्पित करते हैं और अध्ययन तथा साधना का संकल्प
      दोहराते हैं।
  prayers: [guru-brahma, saha-navavatu, payoji-maine-ram-ratan, asato-ma-sadgamaya]

hariyali-teej:
  name: { en: Hariyali Teej, hi: हरियाली तीज }
  aliases: [Shravani Teej, Chhoti Teej, Haryali Teej]
  deity: parvati
  description:
    en: >-
      This monsoon festival celebrates the reunion of Parvati and Shiva. Women wear green, apply
      mehndi, sing on decorated swings and pray for a happy marriage.
    hi: >-
      सावन का यह पर्व पार्वती और शिव के पुनर्मिलन का उत्सव है। स्त्रियाँ हरे वस्त्र पहनती हैं,
      मेहँदी लगाती हैं, झूला झूलते हुए गीत गाती हैं और सुखी दांपत्य की प्रार्थना करती हैं।
  prayers: [parvati-aarti, shiv-aarti, karpura-gauram]

nag-panchami:
  name: { en: Nag Panchami, hi: नाग पंचमी }
  aliases: [Naga Panchami, Naag Panchami]
  deity: shiv
  description:
    en: >-
      Nag Panchami honours the serpent deities, among them Shesha, on whom Vishnu rests, and Vasuki,
      who adorns Shiva. Families offer milk and flowers to their images, pray for protection and
      avoid digging the earth.
    hi: >-
      नाग पंचमी पर विष्णु की शय्या शेषनाग और शिव के आभूषण वासुकि सहित नाग देवताओं की पूजा होती है।
      परिवार उनकी प्रतिमाओं पर दूध और फूल चढ़ाकर रक्षा की प्रार्थना करते हैं और इस दिन भूमि नहीं
      खोदते।
  prayers: [shiva-panchakshara-stotram, mahamrityunjaya-mantra, shiv-aarti]

raksha-bandhan:
  name: { en: Raksha Bandhan, hi: रक्षाबंधन }
  aliases: [Rakshabandhan, Rakhi, Rakhi Purnima]
  deity: universal
  description:
    en: >-
      On the full moon of Shravana, a sister ties a rakhi on her brother's wrist and prays for his
      well-being, and he promises to stand by her. By custom the thread is not tied during the
      period called Bhadra.
    hi: >-
      श्रावण पूर्णिमा को बहन भाई की कलाई पर राखी बाँधकर उसके मंगल की कामना करती है और भाई उसका साथ
      निभाने का वचन देता है। परंपरा के अनुसार भद्रा काल में राखी नहीं बाँधी जाती।
  prayers: [vakratunda-mahakaya, mangalam-bhagavan-vishnu, sarve-bhavantu-sukhinah]

janmashtami:
  name: { en: Krishna Janmashtami, hi: कृष्ण जन्माष्टमी }
  aliases: [Janmashtami, Janmashtami (Smarta), Gokulashtami, Krishna Jayanti]
  deity: krishna
  description:
    en: >-
      Janmashtami celebrates the birth of Krishna to Devaki and Vasudeva, at midnight in a prison in
      Mathura. Devotees fast and sing until that hour, then bathe the infant Krishna, rock his
      cradle and offer butter and sugar crystals.
    hi: >-
      जन्माष्टमी मथुरा के कारागार में आधी रात को देवकी और वसुदेव के यहाँ श्रीकृष्ण के जन्म का उत्सव
      है। भक्त मध्यरात्रि तक व्रत और कीर्तन करते हैं, फिर बाल गोपाल का अभिषेक करके उन्हें झूला
      झुलाते हैं और माखन-मिश्री का भोग लगाते हैं।
  prayers: [kunj-bihari-aarti, madhurashtakam, krishna-chalisa, vasudeva-sutam, achyutashtakam]

hartalika-teej:
  name: { en: Hartalika Teej, hi: हरतालिका तीज }
  aliases: [Haritalika Teej, Hartalika Vrat]
  deity: parvati
  description:
    en: >-
      Hartalika Teej recalls how Parvati's friends led her away to the forest, where her penance won
      Shiva as her husband. Women fast, often without water, worship images of the pair made from
      sand or clay, and keep vigil at night.
    hi: >-
      हरतालिका तीज उस कथा का स्मरण है जिसमें सखियाँ पार्वती को वन में ले गईं और वहाँ तप करके
      उन्होंने शिव को पति रूप में पाया। स्त्रियाँ प्रायः निर्जल व्रत रखती हैं, बालू या मिट्टी के
      शिव-पार्वती की पूजा करती हैं और रात्रि जागरण करती हैं।
  prayers: [parvati-aarti, shiv-aarti, karpura-gauram, sarva-mangala-mangalye]

ganesh-chaturthi:
  name: { en: Ganesh Chaturthi, hi: गणेश चतुर्थी }
  aliases: [Ganesha Chaturthi, Vinayaka Chaturthi, Vinayak Chaturthi, Vinayaka Chavithi]
  deity: ganesh
  description:
    en: >-
      Ganesh Chaturthi celebrates the birth of Ganesh, the remover of obstacles. Clay images are
      welcomed into homes and pavilions and offered modaks and durva grass. After up to ten days of
      worship they are immersed in water.
    hi: >-
      गणेश चतुर्थी विघ्नहर्ता गणेश जी का जन्मोत्सव है। घरों और पंडालों में मिट्टी की प्रतिमा स्थापित
      करके मोदक और दूर्वा चढ़ाई जाती है। डेढ़ से दस दिन तक पूजा के बाद प्रतिमा का विसर्जन होता है।
  prayers: [ganesh-aarti, sukhkarta-dukhharta, vakratunda-mahakaya, sankatnashan-ganesh-stotram, ganesh-chalisa]

radha-ashtami:
  name: { en: Radha Ashtami, hi: राधा अष्टमी }
  aliases: [Radhashtami, Radha Jayanti]
  deity: krishna
  description:
    en: >-
      Radha Ashtami, a fortnight after Janmashtami, celebrates the birth of Radha, Krishna's
      beloved. Devotees fast until the midday worship and sing her praises, above all in Barsana and
      Vrindavan.
    hi: >-
      जन्माष्टमी के एक पखवाड़े बाद श्रीकृष्ण की प्रिया राधा रानी का जन्मोत्सव मनाया जाता है। भक्त
      मध्याह्न की पूजा तक व्रत रखते हैं और बधाई गाते हैं; बरसाना और वृंदावन में विशेष उत्सव होता है।
  prayers: [yugal-kishor-aarti, kunj-bihari-aarti, hare-krishna-mahamantra, madhurashtakam]
  # Drik Panchang for Bhubaneswar, as transcribed in sakti1977/Odia-Panchang.
  otherDates: ['2027-09-08']

anant-chaturdashi:
  name: { en: Anant Chaturdashi, hi: अनंत चतुर्दशी }
  aliases: [Ananta Chaturdashi, Anant Chaudas, Ganesh Visarjan]
  deity: vishnu
  description:
    en: >-
      Vishnu is worshipped as Ananta, the endless one, and devotees tie a thread with fourteen knots
      on the arm. The day also closes the Ganesh festival, as images are carried in procession to be
      immersed.
    hi: >-
      इस दिन भगवान विष्णु की अनंत रूप में पूजा होती है और भक्त भुजा पर चौदह गाँठों वाला अनंत सूत्र
      बाँधते हैं। इसी दिन शोभायात्रा और विसर्जन के साथ गणेशोत्सव का समापन होता है।
  prayers: [shantakaram, om-jai-jagdish-hare, sukhkarta-dukhharta, ganesh-aarti]

sarva-pitru-amavasya:
  name: { en: Sarva Pitru Amavasya, hi: सर्व पितृ अमावस्या }
  aliases: [Mahalaya, Mahalaya Amavasya, Sarvapitri Amavasya, Pitru Amavasya]
  deity: universal
  description:
    en: >-
      The last day of Pitru Paksha is for remembering all ancestors, including those whose date of
      passing is unknown. Families offer water and sesame, perform shraddha and give food in their
      name.
    hi: >-
      पितृ पक्ष के अंतिम दिन सभी पितरों का स्मरण होता है, उनका भी जिनकी तिथि ज्ञात नहीं है। परिवार
      तिल और जल से तर्पण तथा श्राद्ध करते हैं और पितरों के नाम से भोजन कराते हैं।
  prayers: [dyauh-shanti, asato-ma-sadgamaya, shantakaram, gayatri-mantra]

sharad-navratri:
  name: { en: Sharad Navratri, hi: शारदीय नवरात्रि }
  aliases: [Navratri, Navaratri, Shardiya Navratri, First Day of Sharad Navratri]
  deity: durga
  description:
    en: >-
      The nine nights of autumn celebrate Durga's victory over Mahishasura, with one of her nine
      forms worshipped each day. They begin with the setting up of a sacred pot and are kept with
      fasting, recitation and, in many places, garba dancing.
    hi: >-
      शरद की ये नौ रातें महिषासुर पर दुर्गा की विजय का उत्सव हैं और हर दिन देवी के एक रूप की पूजा
      होती है। घटस्थापना से आरंभ होकर व्रत, पाठ और कई जगह गरबा के साथ यह पर्व मनाया जाता है।
  prayers: [durga-aarti, durga-chalisa, mahishasura-mardini-stotram, sarva-mangala-mangalye, durge-durgat-bhari]

durga-ashtami:
  name: { en: Durga Ashtami, hi: दुर्गा अष्टमी }
  aliases: [Maha Ashtami, Mahashtami, Durgashtami]
  deity: durga
  description:
    en: >-
      The eighth day of Navratri honours Mahagauri and is a high point of Durga Puja. Many families
      worship and feed young girls as forms of the Goddess. Sandhi Puja is offered as Ashtami passes
      into Navami.
    hi: >-
      नवरात्रि के आठवें दिन महागौरी की पूजा होती है और यह दुर्गा पूजा का प्रमुख दिन है। अनेक परिवार
      कन्याओं को देवी का रूप मानकर पूजते और भोजन कराते हैं। अष्टमी और नवमी के संधिकाल में संधि पूजा
      होती है।
  prayers: [durga-aarti, mahishasura-mardini-stotram, jayanti-mangala-kali, durga-chalisa]

maha-navami:
  name: { en: Maha Navami, hi: महानवमी }
  aliases: [Mahanavami, Durga Navami, Ayudha Puja]
  deity: durga
  description:
    en: >-
      The ninth day of Navratri honours Siddhidatri, and many complete their fast with a havan and
      the worship of young girls. In the south, tools, books and vehicles are blessed in Ayudha
      Puja.
    hi: >-
      नवरात्रि के नौवें दिन सिद्धिदात्री की पूजा होती है और अनेक भक्त हवन तथा कन्या पूजन से व्रत
      पूरा करते हैं। दक्षिण भारत में आयुध पूजा में औज़ारों, पुस्तकों और वाहनों का पूजन होता है।
  prayers: [durga-aarti, sarva-mangala-mangalye, mahishasura-mardini-stotram, durga-chalisa]
  # The Kerala state holiday, as listed in vacanza/holidays.
  otherDates: ['2026-10-20']

dussehra:
  name: { en: Dussehra, hi: दशहरा }
  aliases: [Vijayadashami, Vijaya Dashami, Dasara, Dasera, Dussera]
  deity: ram
  description:
    en: >-
      Dussehra, or Vijayadashami, celebrates Rama's victory over Ravana and Durga's over
      Mahishasura. Effigies of Ravana are burnt as the Ramlila ends, and images of Durga are
      immersed. It is thought a good day to begin something new.
    hi: >-
      दशहरा या विजयादशमी रावण पर श्रीराम की और महिषासुर पर दुर्गा की विजय का पर्व है। रामलीला के
      समापन पर रावण के पुतले जलाए जाते हैं और दुर्गा प्रतिमाओं का विसर्जन होता है। नया कार्य आरंभ
      करने के लिए यह दिन शुभ माना जाता है।
  prayers: [shri-ramchandra-kripalu, ram-aarti-jai-janakinatha, ram-raksha-stotram, durga-aarti]

sharad-purnima:
  name: { en: Sharad Purnima, hi: शरद पूर्णिमा }
  aliases: [Kojagiri Purnima, Kojagari Purnima, Kojagara Puja]
  deity: lakshmi
  description:
    en: >-
      On this full moon Lakshmi is said to bless those who stay awake, and Braj remembers Krishna's
      great Raas dance. Kheer is left out in the moonlight and shared as prasad.
    hi: >-
      मान्यता है कि इस पूर्णिमा की रात लक्ष्मी जी जागने वालों पर कृपा करती हैं; ब्रज में इसे
      श्रीकृष्ण के महारास की रात माना जाता है। खीर चाँदनी में रखी जाती है और प्रसाद के रूप में बाँटी
      जाती है।
  prayers: [lakshmi-aarti, mahalakshmi-ashtakam, madhurashtakam]

karwa-chauth:
  name: { en: Karwa Chauth, hi: करवा चौथ }
  aliases: [Karva Chauth, Karaka Chaturthi, Karak Chaturthi]
  deity: parvati
  description:
    en: >-
      Married women fast from sunrise to moonrise for their husbands' long life. In the evening they
      worship Parvati with Shiva and Ganesh and hear the story of the fast, which they break after
      offering water to the moon.
    hi: >-
      सुहागिनें पति की दीर्घायु के लिए सूर्योदय से चंद्रोदय तक व्रत रखती हैं। शाम को वे शिव, पार्वती
      और गणेश की पूजा करके कथा सुनती हैं और चंद्रमा को अर्घ्य देकर व्रत खोलती हैं।
  prayers: [parvati-aarti, ganesh-aarti, shiv-aarti]

ahoi-ashtami:
  name: { en: Ahoi Ashtami, hi: अहोई अष्टमी }
  aliases: [Ahoi Aathe]
  deity: parvati
  description:
    en: >-
      Mothers fast for their children's well-being and worship Ahoi Mata, who is regarded as a form
      of Parvati. They hear her story in the evening and break the fast on seeing the stars or, in
      some families, the moon.
    hi: >-
      माताएँ संतान के मंगल के लिए व्रत रखती हैं और पार्वती का रूप मानी जाने वाली अहोई माता की पूजा
      करती हैं। शाम को कथा सुनकर तारों के, और कुछ परिवारों में चंद्रमा के, दर्शन के बाद व्रत खोला
      जाता है।
  prayers: [parvati-aarti, sarva-mangala-mangalye, ganesh-aarti]

dhanteras:
  name: { en: Dhanteras, hi: धनतेरस }
  aliases: [Dhantrayodashi, Dhanatrayodashi, Dhanvantari Jayanti]
  deity: lakshmi
  description:
    en: >-
      Dhanteras opens the Diwali festival and recalls Dhanvantari, the divine physician, rising from
      the ocean with the nectar of life. Families worship him with Lakshmi and Kubera, buy new
      utensils or precious metal, and light a lamp for Yama at dusk.
    hi: >-
      धनतेरस से दीपावली का पर्व आरंभ होता है; इसी दिन देववैद्य धन्वंतरि समुद्र से अमृत कलश लेकर
      प्रकट हुए थे। परिवार धन्वंतरि, लक्ष्मी और कुबेर की पूजा करते हैं, नए बर्तन या सोना-चाँदी
      खरीदते हैं और संध्या को यम का दीप जलाते हैं।
  prayers: [lakshmi-aarti, mahalakshmi-ashtakam, lakshmi-chalisa, shubham-karoti]

naraka-chaturdashi:
  name: { en: Naraka Chaturdashi, hi: नरक चतुर्दशी }
  aliases: [Narak Chaturdashi, Naraka Chaturdasi, Chhoti Diwali, Choti Diwali, Roop Chaudas]
  deity: krishna
  description:
    en: >-
      Also called Chhoti Diwali, this day celebrates the defeat of the demon Narakasura by Krishna
      and Satyabhama. People take an oil bath before sunrise and light lamps in the evening.
    hi: >-
      छोटी दीवाली कहलाने वाला यह दिन नरकासुर पर श्रीकृष्ण और सत्यभामा की विजय का उत्सव है। लोग
      सूर्योदय से पहले तेल और उबटन लगाकर स्नान करते हैं और शाम को दीप जलाते हैं।
  prayers: [vasudeva-sutam, kunj-bihari-aarti, shubham-karoti]

diwali:
  name: { en: Diwali, hi: दीपावली }
  aliases: [Deepavali, Deepawali, Divali, Lakshmi Puja]
  deity: lakshmi
  description:
    en: >-
      The festival of lights welcomes Lakshmi into the home and recalls Rama's return to Ayodhya
      after fourteen years of exile. Families light rows of lamps, worship Lakshmi and Ganesh after
      sunset, and share sweets and gifts.
    hi: >-
      दीपों के इस पर्व पर घर में लक्ष्मी जी का स्वागत होता है और चौदह वर्ष के वनवास के बाद श्रीराम
      के अयोध्या लौटने का उत्सव मनाया जाता है। परिवार दीप जलाते हैं, सूर्यास्त के बाद लक्ष्मी-गणेश
      की पूजा करते हैं और मिठाई तथा उपहार बाँटते हैं।
  prayers: [lakshmi-aarti, ganesh-aarti, mahalakshmi-ashtakam, lakshmi-chalisa, shubham-karoti]

govardhan-puja:
  name: { en: Govardhan Puja, hi: गोवर्धन पूजा }
  aliases: [Annakut, Annakoot, Goverdhan Puja]
  deity: krishna
  description:
    en: >-
      Govardhan Puja recalls how Krishna lifted Govardhan hill to shelter Braj from Indra's storm.
      Devotees shape the hill from cow dung, honour cattle and offer Annakut, a mountain of many
      dishes.
    hi: >-
      गोवर्धन पूजा उस लीला का स्मरण है जिसमें श्रीकृष्ण ने इंद्र की वर्षा से ब्रज को बचाने के लिए
      गोवर्धन पर्वत उठाया था। भक्त गोबर से गोवर्धन बनाते हैं, गायों की पूजा करते हैं और अनेक
      व्यंजनों का अन्नकूट अर्पित करते हैं।
  prayers: [kunj-bihari-aarti, mere-to-giridhar-gopal, krishna-chalisa]
  # The holiday calendar of CSIR-CCMB, a Government of India laboratory.
  otherDates: ['2026-11-09']

bhai-dooj:
  name: { en: Bhai Dooj, hi: भाई दूज }
  aliases: [Bhai Duj, Bhaiya Dooj, Bhau Beej, Bhai Phonta, Yama Dwitiya]
  deity: universal
  description:
    en: >-
      The last day of the Diwali festival recalls Yamuna welcoming her brother Yama to her home.
      Sisters mark their brothers' foreheads with a tilak, serve them a meal and pray for their long
      life.
    hi: >-
      दीपावली पर्व का अंतिम दिन यमुना के घर उनके भाई यमराज के आने की स्मृति है। बहनें भाइयों को तिलक
      लगाती हैं, भोजन कराती हैं और उनकी दीर्घायु की कामना करती हैं।
  prayers: [vakratunda-mahakaya, mangalam-bhagavan-vishnu, sarve-bhavantu-sukhinah]

chhath-puja:
  name: { en: Chhath Puja, hi: छठ पूजा }
  aliases: [Chhath, Chhat Puja, Surya Shashthi, Pratihar Sashthi]
  deity: surya
  description:
    en: >-
      Chhath is a four-day thanksgiving to the Sun and Chhathi Maiya, kept above all in Bihar,
      Jharkhand, eastern Uttar Pradesh and Nepal. On this, its main day, fasting devotees stand in
      water and make offerings to the setting sun. The fast ends after an offering to the rising sun
      the next morning.
    hi: >-
      छठ सूर्यदेव और छठी मैया की उपासना का चार दिन का पर्व है, जो विशेषकर बिहार, झारखंड, पूर्वी
      उत्तर प्रदेश और नेपाल में मनाया जाता है। इस मुख्य दिन व्रती जल में खड़े होकर डूबते सूर्य को
      अर्घ्य देते हैं। अगली सुबह उगते सूर्य को अर्घ्य देकर व्रत पूरा होता है।
  prayers: [surya-mantra, aditya-hridayam, gayatri-mantra]

tulsi-vivah:
  name: { en: Tulsi Vivah, hi: तुलसी विवाह }
  aliases: [Tulasi Vivah, Tulsi Vivaha]
  deity: tulsi
  description:
    en: >-
      The tulsi plant is married to Vishnu in the form of a Shaligram stone or an image of Krishna.
      Families dress the plant as a bride under a canopy of sugarcane, and the ceremony opens the
      wedding season.
    hi: >-
      इस दिन तुलसी का विवाह शालिग्राम या श्रीकृष्ण के रूप में भगवान विष्णु से कराया जाता है। गन्ने
      के मंडप में तुलसी को दुल्हन की तरह सजाया जाता है और इसी के साथ विवाह के मुहूर्त आरंभ होते हैं।
  prayers: [tulsi-aarti, mangalam-bhagavan-vishnu, om-jai-jagdish-hare]
  # Drik Panchang for Bhubaneswar, as transcribed in sakti1977/Odia-Panchang.
  otherDates: ['2028-10-30']

dev-diwali:
  name: { en: Dev Diwali, hi: देव दीपावली }
  aliases: [Dev Deepawali, Dev Deepavali, Tripurari Purnima, Kartik Purnima, Kartika Purnima]
  deity: shiv
  description:
    en: >-
      The Diwali of the gods, on the full moon of Kartika, celebrates Shiva's victory over
      Tripurasura. Devotees bathe in the Ganga and offer lamps, and at dusk the ghats of Varanasi
      are lined with light.
    hi: >-
      कार्तिक पूर्णिमा को देवताओं की यह दीपावली त्रिपुरासुर पर भगवान शिव की विजय का उत्सव है।
      श्रद्धालु गंगा-स्नान और दीपदान करते हैं और संध्या को काशी के घाट दीपों से जगमगा उठते हैं।
  prayers: [shiv-aarti, ganga-aarti, shubham-karoti, rudrashtakam]

vivah-panchami:
  name: { en: Vivah Panchami, hi: विवाह पंचमी }
  aliases: [Vivaha Panchami, Sita Ram Vivah]
  deity: ram
  description:
    en: >-
      Vivah Panchami is the wedding anniversary of Sita and Rama. Temples, above all in Janakpur and
      Ayodhya, re-enact the procession and the ceremony, and devotees read the account of it in the
      Ramcharitmanas.
    hi: >-
      विवाह पंचमी सीता और राम के विवाह का उत्सव है। मंदिरों में, विशेषकर जनकपुर और अयोध्या में, राम
      बारात और विवाह का आयोजन होता है और भक्त रामचरितमानस का विवाह प्रसंग पढ़ते हैं।
  prayers: [shri-ramchandra-kripalu, ram-aarti-jai-janakinatha, ramayan-aarti]

gita-jayanti:
  name: { en: Gita Jayanti, hi: गीता जयंती }
  aliases: [Geeta Jayanti, Gita Mahotsav]
  deity: krishna
  description:
    en: >-
      Gita Jayanti marks the day on which Krishna taught the Bhagavad Gita to Arjuna at Kurukshetra.
      Devotees recite its eighteen chapters, reflect on its teaching and give copies to others.
    hi: >-
      गीता जयंती वह दिन है जब कुरुक्षेत्र में श्रीकृष्ण ने अर्जुन को भगवद्गीता का उपदेश दिया था।
      भक्त गीता के अठारह अध्यायों का पाठ और मनन करते हैं तथा गीता की प्रतियाँ भेंट करते हैं।
  prayers: [vasudeva-sutam, kunj-bihari-aarti, tvameva-mata]

dattatreya-jayanti:
  name: { en: Dattatreya Jayanti, hi: दत्तात्रेय जयंती }
  aliases: [Datta Jayanti, Dutta Jayanti]
  deity: dattatreya
  description:
    en: >-
      This full moon celebrates the birth of Dattatreya, son of Atri and Anasuya, in whom Brahma,
      Vishnu and Shiva are one. Devotees, especially in Maharashtra and Karnataka, read the Guru
      Charitra and worship him at dusk.
    hi: >-
      यह पूर्णिमा अत्रि और अनसूया के पुत्र दत्तात्रेय का जन्मोत्सव है, जिनमें ब्रह्मा, विष्णु और शिव
      एक रूप हैं। भक्त, विशेषकर महाराष्ट्र और कर्नाटक में, गुरुचरित्र का पाठ करते हैं और संध्या को
      पूजा करते हैं।
  prayers: [datta-aarti, guru-brahma]

kamada-ekadashi:
  name: { en: Kamada Ekadashi, hi: कामदा एकादशी }
  aliases: []
  deity: vishnu
  description:
    en: >-
      The first Ekadashi of the lunar year is known as the granter of wishes. Its story tells how
      Lalita's fast freed her husband, the gandharva Lalit, from a curse. Devotees fast and worship
      Vishnu as Vasudeva.
    hi: >-
      चांद्र वर्ष की पहली एकादशी कामनाएँ पूरी करने वाली मानी जाती है। कथा है कि ललिता के व्रत से
      उसका पति, गंधर्व ललित, शाप से मुक्त हुआ। भक्त व्रत रखकर भगवान वासुदेव की पूजा करते हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, achyutashtakam]

varuthini-ekadashi:
  name: { en: Varuthini Ekadashi, hi: वरूथिनी एकादशी }
  aliases: [Baruthani Ekadashi]
  deity: vishnu
  description:
    en: >-
      Varuthini means armoured, and this fast is kept for protection and good fortune. King Mandhata
      is said to have reached heaven by its merit. Devotees worship Vishnu and give food in charity.
    hi: >-
      वरूथिनी का अर्थ है कवच से युक्त; यह व्रत रक्षा और सौभाग्य के लिए रखा जाता है। कहा जाता है कि
      इसी के पुण्य से राजा मांधाता को स्वर्ग मिला। भक्त विष्णु की पूजा और अन्नदान करते हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, mangalam-bhagavan-vishnu]

mohini-ekadashi:
  name: { en: Mohini Ekadashi, hi: मोहिनी एकादशी }
  aliases: []
  deity: vishnu
  description:
    en: >-
      This Ekadashi honours Mohini, the form that Vishnu took to give the nectar of immortality to
      the gods. The sage Vasishtha is said to have taught the fast to Rama, and devotees keep it for
      release from delusion.
    hi: >-
      यह एकादशी विष्णु के मोहिनी रूप को समर्पित है, जिसमें उन्होंने देवताओं को अमृत पिलाया था। कहा
      जाता है कि महर्षि वसिष्ठ ने श्रीराम को यह व्रत बताया था; भक्त इसे मोह से मुक्ति के लिए रखते
      हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, shri-ramchandra-kripalu]

apara-ekadashi:
  name: { en: Apara Ekadashi, hi: अपरा एकादशी }
  aliases: [Achala Ekadashi]
  deity: vishnu
  description:
    en: >-
      Apara, also called Achala Ekadashi, is believed to bring boundless merit and to wash away
      grave faults. Devotees fast and worship Vishnu as Trivikrama, who measured the worlds in three
      strides.
    hi: >-
      अचला भी कहलाने वाली अपरा एकादशी अपार पुण्य देने वाली और बड़े पापों को हरने वाली मानी जाती है।
      भक्त व्रत रखकर तीन पग में लोकों को नापने वाले भगवान त्रिविक्रम की पूजा करते हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, achyutashtakam]

nirjala-ekadashi:
  name: { en: Nirjala Ekadashi, hi: निर्जला एकादशी }
  aliases: [Bhimseni Ekadashi, Pandava Ekadashi]
  deity: vishnu
  description:
    en: >-
      The strictest Ekadashi is traditionally kept without food or water by those whose health
      allows. Vyasa taught it to Bhima, who could not fast twice a month, as equal to all the year's
      Ekadashis. People give water pots, fans and cool drinks in charity.
    hi: >-
      यह सबसे कठिन एकादशी है, जिसे स्वास्थ्य साथ दे तो अन्न-जल के बिना रखा जाता है। हर पक्ष में
      उपवास न कर पाने वाले भीम को व्यास जी ने इसे वर्ष भर की एकादशियों के समान बताया था। लोग जल के
      घड़े, पंखे और शरबत दान करते हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, hare-krishna-mahamantra]

yogini-ekadashi:
  name: { en: Yogini Ekadashi, hi: योगिनी एकादशी }
  aliases: []
  deity: vishnu
  description:
    en: >-
      Its story tells how Hemamali, Kubera's gardener, was freed from a curse of disease by keeping
      this fast on the advice of the sage Markandeya. Devotees worship Vishnu and pray for health
      and forgiveness.
    hi: >-
      कथा है कि कुबेर का माली हेममाली मार्कण्डेय ऋषि के कहने पर यह व्रत करके शाप से मिले रोग से
      मुक्त हुआ। भक्त विष्णु की पूजा करके आरोग्य और क्षमा की प्रार्थना करते हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, achyutashtakam]

devshayani-ekadashi:
  name: { en: Devshayani Ekadashi, hi: देवशयनी एकादशी }
  aliases: [Ashadhi Ekadashi, Shayani Ekadashi, Harishayani Ekadashi]
  deity: vishnu
  description:
    en: >-
      Vishnu begins his four months of yogic sleep, and with it Chaturmas, a season of vows in which
      weddings are put off. Devotees fast, and in Maharashtra the Varkari pilgrims reach Vitthal's
      temple at Pandharpur.
    hi: >-
      इस दिन भगवान विष्णु चार मास की योगनिद्रा में जाते हैं और चातुर्मास आरंभ होता है, जिसमें
      व्रत-नियम रखे जाते हैं और विवाह नहीं होते। भक्त उपवास करते हैं और महाराष्ट्र में वारकरी
      पंढरपुर के विट्ठल मंदिर पहुँचते हैं।
  prayers: [shantakaram, om-jai-jagdish-hare, achyutashtakam]

kamika-ekadashi:
  name: { en: Kamika Ekadashi, hi: कामिका एकादशी }
  aliases: []
  deity: vishnu
  description:
    en: >-
      Kamika Ekadashi comes early in Chaturmas and is especially linked with tulsi, one leaf of
      which is said to please Vishnu more than jewels. Devotees fast, offer tulsi and keep a lamp
      burning before him.
    hi: >-
      चातुर्मास के आरंभ में आने वाली कामिका एकादशी पर तुलसी का विशेष महत्त्व है; कहा जाता है कि
      विष्णु को तुलसीदल रत्नों से भी अधिक प्रिय है। भक्त व्रत रखते हैं, तुलसी चढ़ाते हैं और दीप जलाए
      रखते हैं।
  prayers: [om-jai-jagdish-hare, tulsi-aarti, shantakaram]

shravana-putrada-ekadashi:
  name: { en: Shravana Putrada Ekadashi, hi: श्रावण पुत्रदा एकादशी }
  aliases: [Pavitra Ekadashi, Pavitropana Ekadashi]
  deity: vishnu
  description:
    en: >-
      This fast is kept for the blessing of children and for their well-being. Its story tells how
      King Mahijit gained an heir when his people fasted on the advice of the sage Lomasha. Many
      temples offer Vishnu a garland of sacred threads.
    hi: >-
      यह व्रत संतान-प्राप्ति और संतान के मंगल के लिए रखा जाता है। कथा है कि लोमश ऋषि के कहने पर
      प्रजा ने यह व्रत किया और राजा महीजित को पुत्र मिला। अनेक मंदिरों में भगवान को पवित्रा अर्पित
      की जाती है।
  prayers: [om-jai-jagdish-hare, vasudeva-sutam, madhurashtakam]

aja-ekadashi:
  name: { en: Aja Ekadashi, hi: अजा एकादशी }
  aliases: [Annada Ekadashi]
  deity: vishnu
  description:
    en: >-
      The truthful King Harishchandra is said to have regained his family and kingdom by keeping
      this fast on the advice of the sage Gautama. Devotees worship Vishnu as Hrishikesha and keep
      vigil at night.
    hi: >-
      कहा जाता है कि सत्यवादी राजा हरिश्चंद्र ने गौतम ऋषि के कहने पर यह व्रत करके अपना परिवार और
      राज्य वापस पाया। भक्त भगवान हृषीकेश की पूजा और रात्रि जागरण करते हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, achyutashtakam]

parsva-ekadashi:
  name: { en: Parsva Ekadashi, hi: पार्श्व एकादशी }
  aliases: [Parivartini Ekadashi, Parshva Ekadashi, Vamana Ekadashi, Jal Jhulni Ekadashi]
  deity: vishnu
  description:
    en: >-
      Midway through his four months of sleep, Vishnu is said to turn onto his other side, which
      gives this day its other name, Parivartini. Devotees fast and worship him as Vamana, and in
      many towns his image is carried to the water in a palanquin.
    hi: >-
      मान्यता है कि चार मास की निद्रा के बीच इस दिन भगवान विष्णु करवट बदलते हैं, इसलिए इसे
      परिवर्तिनी या पार्श्व एकादशी कहते हैं। भक्त व्रत रखकर वामन भगवान की पूजा करते हैं और कई नगरों
      में ठाकुर जी को पालकी में जल-विहार के लिए ले जाते हैं।
  prayers: [shantakaram, om-jai-jagdish-hare, mangalam-bhagavan-vishnu]

indira-ekadashi:
  name: { en: Indira Ekadashi, hi: इंदिरा एकादशी }
  aliases: []
  deity: vishnu
  description:
    en: >-
      Indira Ekadashi falls in Pitru Paksha, and its merit is offered to the ancestors. King
      Indrasena is said to have freed his father's soul by keeping it on Narada's advice. Devotees
      fast and worship Vishnu as the Shaligram.
    hi: >-
      इंदिरा एकादशी पितृ पक्ष में आती है और इसका पुण्य पितरों को अर्पित किया जाता है। कथा है कि नारद
      जी के कहने पर यह व्रत करके राजा इंद्रसेन ने अपने पिता का उद्धार किया। भक्त व्रत रखकर शालिग्राम
      की पूजा करते हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, dyauh-shanti]

papankusha-ekadashi:
  name: { en: Papankusha Ekadashi, hi: पापांकुशा एकादशी }
  aliases: [Pashankusha Ekadashi]
  deity: vishnu
  description:
    en: >-
      Coming just after Dussehra, this Ekadashi is named for the goad that restrains sin as a
      mahout's goad restrains an elephant. Devotees fast, worship Vishnu as Padmanabha and give in
      charity.
    hi: >-
      दशहरे के ठीक बाद आने वाली यह एकादशी पापों पर वैसे ही अंकुश लगाने वाली मानी जाती है जैसे महावत
      हाथी पर। भक्त व्रत रखते हैं, भगवान पद्मनाभ की पूजा करते हैं और दान देते हैं।
  prayers: [shantakaram, om-jai-jagdish-hare, achyutashtakam]

rama-ekadashi:
  name: { en: Rama Ekadashi, hi: रमा एकादशी }
  aliases: [Rambha Ekadashi]
  deity: vishnu
  description:
    en: >-
      This Ekadashi, a few days before Diwali, bears one of the names of Lakshmi. Its story tells of
      Princess Chandrabhaga, whose lifelong fasts made her husband Shobhana's heavenly city endure.
      Devotees fast and worship Vishnu together with Lakshmi.
    hi: >-
      दीपावली से कुछ दिन पहले आने वाली इस एकादशी का नाम लक्ष्मी जी के रमा नाम पर है। कथा है कि
      राजकुमारी चंद्रभागा के व्रतों के पुण्य से उसके पति शोभन की दिव्य नगरी स्थिर हो गई। भक्त व्रत
      रखकर लक्ष्मी सहित विष्णु की पूजा करते हैं।
  prayers: [om-jai-jagdish-hare, lakshmi-aarti, mahalakshmi-ashtakam]

devutthana-ekadashi:
  name: { en: Devutthana Ekadashi, hi: देवउठनी एकादशी }
  aliases: [Dev Uthani Ekadashi, Devuthani Ekadashi, Prabodhini Ekadashi, Kartiki Ekadashi]
  deity: vishnu
  description:
    en: >-
      Vishnu wakes from his four months of sleep, Chaturmas ends and weddings may begin again.
      Devotees fast, rouse him with conches, bells and song, and offer sugarcane and the fruits of
      the season.
    hi: >-
      इस दिन भगवान विष्णु चार मास की निद्रा से जागते हैं, चातुर्मास पूरा होता है और मांगलिक कार्य
      फिर आरंभ होते हैं। भक्त व्रत रखते हैं, शंख, घंटे और गीतों से भगवान को जगाते हैं और गन्ना तथा
      ऋतुफल चढ़ाते हैं।
  prayers: [om-jai-jagdish-hare, mangalam-bhagavan-vishnu, tulsi-aarti, shantakaram]
  # Drik Panchang for Bhubaneswar, as transcribed in sakti1977/Odia-Panchang.
  otherDates: ['2028-10-29']

utpanna-ekadashi:
  name: { en: Utpanna Ekadashi, hi: उत्पन्ना एकादशी }
  aliases: [Utpatti Ekadashi]
  deity: vishnu
  description:
    en: >-
      This day marks the birth of the goddess Ekadashi, who arose from the sleeping Vishnu and slew
      the demon Mura. Devotees fast and worship them both, and those who wish to keep every Ekadashi
      traditionally begin with this one.
    hi: >-
      इसी दिन सोते हुए भगवान विष्णु के शरीर से एकादशी देवी प्रकट हुईं और उन्होंने मुर दैत्य का वध
      किया। भक्त व्रत रखकर दोनों की पूजा करते हैं; एकादशी व्रत का नियम परंपरा से इसी दिन आरंभ किया
      जाता है।
  prayers: [om-jai-jagdish-hare, shantakaram, mangalam-bhagavan-vishnu]

mokshada-ekadashi:
  name: { en: Mokshada Ekadashi, hi: मोक्षदा एकादशी }
  aliases: []
  deity: vishnu
  description:
    en: >-
      The Ekadashi that grants liberation is also honoured as the day of the Gita. Its story tells
      how King Vaikhanasa freed his father by offering him the merit of the fast. Devotees worship
      Vishnu as Damodara and read the Gita.
    hi: >-
      मोक्ष देने वाली यह एकादशी गीता के उपदेश की तिथि भी है। कथा है कि राजा वैखानस ने इस व्रत का
      पुण्य देकर अपने पिता का उद्धार किया। भक्त भगवान दामोदर की पूजा और गीता का पाठ करते हैं।
  prayers: [vasudeva-sutam, om-jai-jagdish-hare, achyutashtakam]

saphala-ekadashi:
  name: { en: Saphala Ekadashi, hi: सफला एकादशी }
  aliases: [Safala Ekadashi]
  deity: vishnu
  description:
    en: >-
      Saphala means fruitful, and this fast is kept so that good efforts may succeed. Its story
      tells of the wayward prince Lumpaka, who kept it unknowingly and was changed. Devotees offer
      Narayana fruit and lamps and keep vigil.
    hi: >-
      यह व्रत शुभ कार्यों की सफलता के लिए रखा जाता है। कथा है कि भटके हुए राजकुमार लुंपक से यह व्रत
      अनजाने में हो गया और उसका जीवन बदल गया। भक्त नारायण को फल और दीप अर्पित करके जागरण करते हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, achyutashtakam]

pausha-putrada-ekadashi:
  name: { en: Pausha Putrada Ekadashi, hi: पौष पुत्रदा एकादशी }
  aliases: [Paush Putrada Ekadashi]
  deity: vishnu
  description:
    en: >-
      The winter Putrada Ekadashi is kept by couples who hope for a child and by parents for their
      children's welfare. King Suketuman and Queen Shaibya are said to have been blessed with a son
      through it. Devotees fast and worship Narayana.
    hi: >-
      पौष की पुत्रदा एकादशी का व्रत दंपती संतान की कामना से और माता-पिता संतान के कल्याण के लिए रखते
      हैं। कथा है कि इसी से राजा सुकेतुमान और रानी शैब्या को पुत्र मिला। भक्त उपवास करके नारायण की
      पूजा करते हैं।
  prayers: [om-jai-jagdish-hare, vasudeva-sutam, shantakaram]

shattila-ekadashi:
  name: { en: Shattila Ekadashi, hi: षटतिला एकादशी }
  aliases: [Sat Tila Ekadashi]
  deity: vishnu
  description:
    en: >-
      This Ekadashi is named for six uses of sesame: in bathing, as a paste, in the sacred fire, in
      water offerings, as food and as a gift. Its story teaches that fasting is incomplete without
      giving food to others.
    hi: >-
      इस एकादशी पर तिल का छह प्रकार से उपयोग होता है: स्नान, उबटन, हवन, तर्पण, भोजन और दान में। इसकी
      कथा सिखाती है कि अन्नदान के बिना व्रत अधूरा है।
  prayers: [om-jai-jagdish-hare, shantakaram, annapurne-sadapurne]

jaya-ekadashi:
  name: { en: Jaya Ekadashi, hi: जया एकादशी }
  aliases: [Bhishma Ekadashi, Bhaimi Ekadashi]
  deity: vishnu
  description:
    en: >-
      Its story tells how the heavenly performers Malyavan and Pushpavati were freed from Indra's
      curse by this fast. In the south it is kept as Bhishma Ekadashi, with recitation of the Vishnu
      Sahasranama.
    hi: >-
      कथा है कि इस व्रत से गंधर्व माल्यवान और पुष्पवती इंद्र के शाप से मुक्त हुए। दक्षिण भारत में
      इसे भीष्म एकादशी के रूप में मनाते हैं और विष्णु सहस्रनाम का पाठ करते हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, achyutashtakam]
  # Drik Panchang for Bhubaneswar, as transcribed in sakti1977/Odia-Panchang.
  otherDates: ['2028-02-07']

vijaya-ekadashi:
  name: { en: Vijaya Ekadashi, hi: विजया एकादशी }
  aliases: []
  deity: vishnu
  description:
    en: >-
      Rama is said to have kept this fast, on the advice of the sage Bakadalbhya, before crossing
      the sea to Lanka. Devotees worship Narayana and pray for victory over their difficulties.
    hi: >-
      कहा जाता है कि समुद्र पार करके लंका जाने से पहले श्रीराम ने बकदाल्भ्य मुनि के कहने पर यह व्रत
      किया था। भक्त नारायण की पूजा करके कठिनाइयों पर विजय की प्रार्थना करते हैं।
  prayers: [om-jai-jagdish-hare, shri-ramchandra-kripalu, ram-raksha-stotram]

amalaki-ekadashi:
  name: { en: Amalaki Ekadashi, hi: आमलकी एकादशी }
  aliases: [Amla Ekadashi, Rangbhari Ekadashi]
  deity: vishnu
  description:
    en: >-
      Devotees fast and worship the amla tree, in which Vishnu is believed to dwell. In Varanasi the
      day is Rangbhari Ekadashi, when gulal is offered to Shiva and Parvati and the Holi season
      begins.
    hi: >-
      भक्त व्रत रखकर आँवले के वृक्ष की पूजा करते हैं, जिसमें भगवान विष्णु का वास माना जाता है। काशी
      में यह रंगभरी एकादशी है, जब शिव-पार्वती को गुलाल चढ़ाकर होली का उत्सव आरंभ होता है।
  prayers: [om-jai-jagdish-hare, shantakaram, mangalam-bhagavan-vishnu]

papamochani-ekadashi:
  name: { en: Papamochani Ekadashi, hi: पापमोचनी एकादशी }
  aliases: [Papmochani Ekadashi]
  deity: vishnu
  description:
    en: >-
      The last Ekadashi before the lunar new year is known as the one that frees from sin. Its story
      tells how the sage Medhavi and the apsara Manjughosha were redeemed by it. Devotees fast and
      ask Vishnu's forgiveness.
    hi: >-
      चांद्र नववर्ष से पहले की अंतिम एकादशी पापों से छुड़ाने वाली मानी जाती है। कथा है कि इसी व्रत
      से मेधावी ऋषि और अप्सरा मंजुघोषा का उद्धार हुआ। भक्त उपवास करके भगवान विष्णु से क्षमा माँगते
      हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, prabhu-more-avagun]

padmini-ekadashi:
  name: { en: Padmini Ekadashi, hi: पद्मिनी एकादशी }
  aliases: []
  deity: vishnu
  description:
    en: >-
      Padmini Ekadashi falls in the bright half of the extra month, Adhika Masa, which comes about
      once in three years. Queen Padmini is said to have been blessed with her son Kartavirya
      through this fast. Devotees worship Vishnu as Purushottama and keep vigil.
    hi: >-
      पद्मिनी एकादशी लगभग तीन वर्ष में एक बार आने वाले अधिक मास के शुक्ल पक्ष में पड़ती है। कथा है
      कि इसी व्रत से रानी पद्मिनी को पुत्र कार्तवीर्य मिला। भक्त भगवान पुरुषोत्तम की पूजा और जागरण
      करते हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, madhurashtakam]

parama-ekadashi:
  name: { en: Parama Ekadashi, hi: परमा एकादशी }
  aliases: [Param Ekadashi]
  deity: vishnu
  description:
    en: >-
      Parama Ekadashi falls in the dark half of the extra month, Adhika Masa. Its story tells how
      the fast lifted Sumedha and his wife Pavitra out of poverty. Devotees worship Vishnu as
      Purushottama and give in charity.
    hi: >-
      परमा एकादशी अधिक मास के कृष्ण पक्ष में पड़ती है। कथा है कि इस व्रत से सुमेधा और उनकी पत्नी
      पवित्रा की दरिद्रता दूर हुई। भक्त भगवान पुरुषोत्तम की पूजा करते हैं और दान देते हैं।
  prayers: [om-jai-jagdish-hare, shantakaram, mahalakshmi-ashtakam]
