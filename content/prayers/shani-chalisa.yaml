category: chalisa
deity: shani
language: hi
title:
  hi: श्री शनि चालीसा
  roman: Shri Shani Chalisa
  en: Shani Chalisa
alternativeTitles: [Jayati Jayati Shanidev Dayala, जयति जयति शनिदेव दयाला, Shani Dev Chalisa, शनिदेव चालीसा]
author:
  hi: रामसुंदर प्रभुदास
  en: Ramsundar Prabhudas
occasion:
  hi: इसका पाठ शनिवार, शनि जयंती और साढ़ेसाती के समय किया जाता है।
  en: Recited on Saturdays, on Shani Jayanti and during the years of Sade Sati.
verses:
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      जय गणेश गिरिजा सुवन
      मंगल करण कृपाल।
      दीनन के दुख दूर करि
      कीजै नाथ निहाल॥
    roman: |
      Jai Ganesh Girija suvan
      Mangal karan kripal
      Deenan ke dukh door kari
      Keejai Nath nihal
    en: >-
      Victory to Ganesh, son of Girija, the gracious bringer of blessings. Take away the sorrows of
      the lowly, Lord, and make them glad.
  - hi: |
      जय जय श्री शनिदेव प्रभु
      सुनहु विनय महाराज।
      करहु कृपा हे रवि तनय
      राखहु जन की लाज॥
    roman: |
      Jai jai Shri Shanidev Prabhu
      Sunahu vinay Maharaj
      Karahu kripa he Ravi tanay
      Rakhahu jan ki laaj
    en: >-
      Victory, victory to you, Lord Shani. Hear my prayer, great King. Be gracious, son of the Sun,
      and uphold your servant's honour.
  - heading: { hi: चौपाई, roman: Chaupai, en: Chaupai }
    hi: |
      जयति जयति शनिदेव दयाला।
      करत सदा भक्तन प्रतिपाला ॥१॥
    roman: |
      Jayati jayati Shanidev dayala
      Karat sada bhaktan pratipala
    en: >-
      Victory, victory to merciful Lord Shani, who always watches over his devotees.
  - hi: |
      चारि भुजा तनु श्याम विराजै।
      माथे रतन मुकुट छवि छाजै ॥२॥
    roman: |
      Chari bhuja tanu shyam virajai
      Maathe ratan mukut chhavi chhajai
    en: >-
      You are splendid with four arms and a dark body, and a jewelled crown adorns your head.
  - hi: |
      परम विशाल मनोहर भाला।
      टेढ़ी दृष्टि भृकुटि विकराला ॥३॥
    roman: |
      Param vishal manohar bhala
      Tedhi drishti bhrikuti vikrala
    en: >-
      Your forehead is broad and handsome. Your glance is sidelong and your brows are fearsome.
  - hi: |
      कुंडल श्रवण चमाचम चमके।
      हिये माल मुक्तन मणि दमके ॥४॥
    roman: |
      Kundal shravan chamacham chamke
      Hiye maal muktan mani damke
    en: >-
      Rings glitter brightly in your ears, and a necklace of pearls and gems gleams on your chest.
  - hi: |
      कर में गदा त्रिशूल कुठारा।
      पल बिच करैं अरिहिं संहारा ॥५॥
    roman: |
      Kar mein gada trishool kuthara
      Pal bich karain arihin sanhara
    en: >-
      In your hands are a mace, a trident and an axe, which destroy the enemy in a moment.
  - hi: |
      पिंगल कृष्णो छाया नंदन।
      यम कोणस्थ रौद्र दुख भंजन ॥६॥
    roman: |
      Pingal Krishno Chhaya nandan
      Yam Konasth Raudra dukh bhanjan
    en: >-
      Pingal, Krishna, Son of Chhaya, Yama, Konastha, Raudra, Destroyer of Sorrow,
  - hi: |
      सौरी मंद शनी दश नामा।
      भानु पुत्र पूजहिं सब कामा ॥७॥
    roman: |
      Sauri Mand Shani dash nama
      Bhanu putra poojahin sab kama
    en: >-
      Sauri, Manda and Shani: these are your ten names. Son of the Sun, through your worship every
      wish is fulfilled.
  - hi: |
      जा पर प्रभु प्रसन्न ह्वै जाहीं।
      रंकहुँ राव करैं क्षण माहीं ॥८॥
    roman: |
      Ja par Prabhu prasann hvai jahin
      Rankahun raav karain kshan mahin
    en: >-
      When you are pleased with someone, Lord, you make even a pauper a king in an instant.
  - hi: |
      पर्वतहू तृण होइ निहारत।
      तृणहू को पर्वत करि डारत ॥९॥
    roman: |
      Parvatahu trin hoi niharat
      Trinahu ko parvat kari daarat
    en: >-
      At your glance a mountain becomes a blade of grass, and you turn a blade of grass into a
      mountain.
  - hi: |
      राज मिलत बन रामहिं दीन्हो।
      कैकेइहुँ की मति हरि लीन्हो ॥१०॥
    roman: |
      Raj milat ban Ramahin dinho
      Kaikeihun ki mati hari linho
    en: >-
      As Ram was about to receive the kingdom you gave him the forest, and you took away even
      Kaikeyi's good sense.
  - hi: |
      बनहूँ में मृग कपट दिखाई।
      मातु जानकी गई चुराई ॥११॥
    roman: |
      Banahun mein mrig kapat dikhaai
      Matu Janaki gayi churaai
    en: >-
      In the forest too you showed them the false deer, and Mother Janaki was stolen away.
  - hi: |
      लखनहिं शक्ति विकल करि डारा।
      मचिगा दल में हाहाकारा ॥१२॥
    roman: |
      Lakhanahin shakti vikal kari daara
      Machiga dal mein hahakara
    en: >-
      You laid Lakshman low with the Shakti spear, and a cry of woe went up from the army.
  - hi: |
      रावण की गति मति बौराई।
      रामचंद्र सों बैर बढ़ाई ॥१३॥
    roman: |
      Ravan ki gati mati bauraai
      Ramchandra son bair badhaai
    en: >-
      You maddened Ravan in thought and deed, and he deepened his enmity with Ramchandra.
  - hi: |
      दियो कीट करि कंचन लंका।
      बजि बजरंग बीर की डंका ॥१४॥
    roman: |
      Diyo keet kari kanchan Lanka
      Baji Bajrang beer ki danka
    en: >-
      You turned golden Lanka to dross, and the victory drum of brave Hanuman resounded.
  - hi: |
      नृप विक्रम पर तुहि पगु धारा।
      चित्र मयूर निगलि गै हारा ॥१५॥
    roman: |
      Nrip Vikram par tuhi pagu dhara
      Chitra mayoor nigali gai hara
    en: >-
      When you set your foot on King Vikram, a painted peacock swallowed a necklace.
  - hi: |
      हार नौलखा लाग्यो चोरी।
      हाथ पैर डरवायो तोरी ॥१६॥
    roman: |
      Haar naulakha lagyo chori
      Haath pair darvayo tori
    en: >-
      He was accused of stealing the priceless necklace, and you had his hands and feet broken.
  - hi: |
      भारी दशा निकृष्ट दिखायो।
      तेलिहिं घर कोल्हू चलवायो ॥१७॥
    roman: |
      Bhari dasha nikrisht dikhayo
      Telihin ghar kolhu chalvayo
    en: >-
      You brought him to utter wretchedness, and made him drive the press in an oilman's house.
  - hi: |
      विनय राग दीपक महँ कीन्हों।
      तब प्रसन्न प्रभु ह्वै सुख दीन्हों ॥१८॥
    roman: |
      Vinay raag Deepak mahan kinhon
      Tab prasann Prabhu hvai sukh dinhon
    en: >-
      He sang his prayer in the raga Deepak. Then you were pleased, Lord, and gave him happiness.
  - hi: |
      हरिश्चंद्र नृप नारि बिकानी।
      आपहुँ भरे डोम घर पानी ॥१९॥
    roman: |
      Harishchandra nrip naari bikani
      Aapahun bhare Dom ghar pani
    en: >-
      King Harishchandra's wife was sold, and he himself carried water in the house of the keeper of
      the cremation ground.
  - hi: |
      तैसे नल पर दशा सिरानी।
      भूँजी मीन कूद गई पानी ॥२०॥
    roman: |
      Taise Nal par dasha sirani
      Bhoonji meen kood gayi pani
    en: >-
      So too, when your period passed over Nala, even the fish that he had roasted leapt into the
      water.
  - hi: |
      श्री शंकरहिं गह्यो जब जाई।
      पारवती को सती कराई ॥२१॥
    roman: |
      Shri Shankarahin gahyo jab jaai
      Parvati ko sati karaai
    en: >-
      When you went and took hold of Lord Shankar, you caused Parvati, as Sati, to give herself to
      the fire.
  - hi: |
      तनिक विलोकत ही करि रीसा।
      नभ उड़ि गयो गौरिसुत सीसा ॥२२॥
    roman: |
      Tanik vilokat hi kari reesa
      Nabh udi gayo Gaurisut seesa
    en: >-
      At your slightest angry glance, the head of Gauri's son flew off into the sky.
  - hi: |
      पांडव पर भै दशा तुम्हारी।
      बची द्रौपदी होति उघारी ॥२३॥
    roman: |
      Pandav par bhai dasha tumhari
      Bachi Draupadi hoti ughari
    en: >-
      When your period came upon the Pandavas, Draupadi barely escaped being disrobed.
  - hi: |
      कौरव के भी गति मति मार्यो।
      युद्ध महाभारत करि डार्यो ॥२४॥
    roman: |
      Kaurav ke bhi gati mati maaryo
      Yuddh Mahabharat kari daaryo
    en: >-
      You ruined the Kauravas' conduct and judgement too, and brought about the Mahabharata war.
  - hi: |
      रवि कहँ मुख महँ धरि तत्काला।
      लेकर कूदि पर्यो पाताला ॥२५॥
    roman: |
      Ravi kahan mukh mahan dhari tatkala
      Lekar koodi paryo patala
    en: >-
      In an instant you took the Sun in your mouth and leapt with him into the netherworld.
  - hi: |
      शेष देव लखि विनती लाई।
      रवि को मुख ते दियो छुड़ाई ॥२६॥
    roman: |
      Shesh dev lakhi vinti laai
      Ravi ko mukh te diyo chhudaai
    en: >-
      Seeing this, the other gods pleaded with you, and you released the Sun from your mouth.
  - hi: |
      वाहन प्रभु के सात सुजाना।
      जग दिग्गज गर्दभ मृग स्वाना ॥२७॥
    roman: |
      Vahan Prabhu ke saat sujana
      Jag diggaj gardabh mrig swana
    en: >-
      Wise Lord, you have seven mounts in this world, among them the elephant, the donkey, the deer
      and the dog,
  - hi: |
      जंबुक सिंह आदि नख धारी।
      सो फल ज्योतिष कहत पुकारी ॥२८॥
    roman: |
      Jambuk sinh aadi nakh dhari
      So phal jyotish kahat pukari
    en: >-
      and clawed beasts such as the jackal and the lion. Astrology proclaims what each of them
      brings.
  - hi: |
      गज वाहन लक्ष्मी गृह आवैं।
      हय ते सुख संपत्ति उपजावैं ॥२९॥
    roman: |
      Gaj vahan Lakshmi grih aavain
      Hay te sukh sampatti upjavain
    en: >-
      When your mount is the elephant, Lakshmi comes to the home. On the horse you bring happiness
      and wealth.
  - hi: |
      गर्दभ हानि करै बहु काजा।
      सिंह सिद्ध कर राज समाजा ॥३०॥
    roman: |
      Gardabh haani karai bahu kaja
      Sinh siddh kar raj samaja
    en: >-
      The donkey brings loss in many undertakings. The lion brings success at court and in society.
  - hi: |
      जंबुक बुद्धि नष्ट कर डारै।
      मृग दे कष्ट प्राण संहारै ॥३१॥
    roman: |
      Jambuk buddhi nasht kar daarai
      Mrig de kasht pran sanharai
    en: >-
      The jackal destroys good judgement. The deer brings suffering and takes away life.
  - hi: |
      जब आवहिं प्रभु स्वान सवारी।
      चोरी आदि होय डर भारी ॥३२॥
    roman: |
      Jab aavahin Prabhu swaan savari
      Chori aadi hoy dar bhari
    en: >-
      When you come riding the dog, Lord, there is great fear of theft and the like.
  - hi: |
      तैसहि चारि चरण यह नामा।
      स्वर्ण लौह चाँदी अरु तामा ॥३३॥
    roman: |
      Taisahi chari charan yah nama
      Swarn lauh chandi aru tama
    en: >-
      Likewise your four feet have these names: gold, iron, silver and copper.
  - hi: |
      लौह चरण पर जब प्रभु आवैं।
      धन जन संपत्ति नष्ट करावैं ॥३४॥
    roman: |
      Lauh charan par jab Prabhu aavain
      Dhan jan sampatti nasht karavain
    en: >-
      When you come on the iron foot, Lord, you cause the loss of wealth, kin and property.
  - hi: |
      समता ताम्र रजत शुभकारी।
      स्वर्ण सर्व सुख मंगल भारी ॥३५॥
    roman: |
      Samta tamra rajat shubhkari
      Swarn sarv sukh mangal bhari
    en: >-
      Copper brings an even fortune, and silver is favourable. Gold brings every happiness and great
      blessing.
  - hi: |
      जो यह शनि चरित्र नित गावै।
      कबहुँ न दशा निकृष्ट सतावै ॥३६॥
    roman: |
      Jo yah Shani charitra nit gaavai
      Kabahun na dasha nikrisht satavai
    en: >-
      Whoever sings this story of Shani every day is never troubled by evil times.
  - hi: |
      अद्भुत नाथ दिखावैं लीला।
      करैं शत्रु के नशि बलि ढीला ॥३७॥
    roman: |
      Adbhut Nath dikhavain leela
      Karain shatru ke nashi bali dheela
    en: >-
      The Lord shows his wondrous play, breaking and weakening the strength of enemies.
  - hi: |
      जो पंडित सुयोग्य बुलवाई।
      विधिवत शनि ग्रह शांति कराई ॥३८॥
    roman: |
      Jo pandit suyogya bulvaai
      Vidhivat Shani grah shanti karaai
    en: >-
      Whoever calls a worthy priest and has the rite for appeasing Saturn duly performed,
  - hi: |
      पीपल जल शनि दिवस चढ़ावत।
      दीप दान दै बहु सुख पावत ॥३९॥
    roman: |
      Peepal jal Shani divas chadhavat
      Deep daan dai bahu sukh paavat
    en: >-
      and on Saturday offers water to the peepal tree and gives a lamp, finds great happiness.
  - hi: |
      कहत रामसुंदर प्रभुदासा।
      शनि सुमिरत सुख होत प्रकाशा ॥४०॥
    roman: |
      Kahat Ramsundar Prabhudasa
      Shani sumirat sukh hot prakasha
    en: >-
      Ramsundar, the Lord's servant, says: when one remembers Shani, happiness shines forth.
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      पाठ शनिश्चर देव को
      कीन्हों विमल तैयार।
      करत पाठ चालीस दिन
      हो भवसागर पार॥
    roman: |
      Paath Shanishchar dev ko
      Kinhon vimal taiyar
      Karat paath chalis din
      Ho bhavsagar paar
    en: >-
      This pure hymn to Lord Shani has been prepared. Whoever recites it for forty days crosses the
      ocean of worldly life.
