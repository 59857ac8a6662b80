category: chalisa
deity: krishna
language: hi
title:
  hi: श्री कृष्ण चालीसा
  roman: Shri Krishna Chalisa
  en: Krishna Chalisa
alternativeTitles: [Jai Yadunandan Jai Jagvandan, जय यदुनंदन जय जगवंदन, Banshi Shobhit Kar Madhur, बंशी शोभित कर मधुर]
author:
  hi: सुंदरदास
  en: Sundardas
occasion:
  hi: इसका पाठ जन्माष्टमी, एकादशी और श्री कृष्ण की नित्य पूजा में किया जाता है।
  en: Recited on Janmashtami and Ekadashi, and in the daily worship of Krishna.
verses:
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      बंशी शोभित कर मधुर
      नील जलद तन श्याम।
      अरुण अधर जनु बिंबफल
      नयन कमल अभिराम॥
    roman: |
      Banshi shobhit kar madhur
      Neel jalad tan shyam
      Arun adhar janu bimbphal
      Nayan kamal abhiram
    en: >-
      The sweet flute graces your hand, and your body is dark as a blue rain cloud. Your lips are
      red as the bimba fruit, and your eyes are lovely as lotuses.
  - hi: |
      पूर्ण इंदु अरविंद मुख
      पीतांबर शुभ साज।
      जय मनमोहन मदन छवि
      कृष्णचंद्र महाराज॥
    roman: |
      Poorn indu arvind mukh
      Pitambar shubh saaj
      Jai Manmohan Madan chhavi
      Krishnachandra Maharaj
    en: >-
      Your lotus face is like the full moon, and yellow silk is your blessed attire. Victory to you,
      Lord Krishnachandra, enchanter of hearts, beautiful as the god of love.
  - heading: { hi: चौपाई, roman: Chaupai, en: Chaupai }
    hi: |
      जय यदुनंदन जय जगवंदन।
      जय वसुदेव देवकी नंदन ॥१॥
    roman: |
      Jai Yadunandan jai jagvandan
      Jai Vasudev Devaki nandan
    en: >-
      Victory to the delight of the Yadus. Victory to him whom the world adores. Victory to the son
      of Vasudev and Devaki.
  - hi: |
      जय यशुदा सुत नंद दुलारे।
      जय प्रभु भक्तन के दृग तारे ॥२॥
    roman: |
      Jai Yashuda sut Nand dulare
      Jai Prabhu bhaktan ke drig taare
    en: >-
      Victory to Yashoda's son, the darling of Nand. Victory to the Lord, the light of his devotees'
      eyes.
  - hi: |
      जय नटनागर नाग नथैया।
      कृष्ण कन्हैया धेनु चरैया ॥३॥
    roman: |
      Jai Natnagar naag nathaiya
      Krishna Kanhaiya dhenu charaiya
    en: >-
      Victory to the graceful dancer who tamed the serpent, to Krishna Kanhaiya, who grazes the
      cows.
  - hi: |
      पुनि नख पर प्रभु गिरिवर धारो।
      आओ दीनन कष्ट निवारो ॥४॥
    roman: |
      Puni nakh par Prabhu girivar dharo
      Aao deenan kasht nivaro
    en: >-
      Lord, lift the great mountain on your fingernail once more. Come and end the suffering of the
      poor.
  - hi: |
      बंशी मधुर अधर धरि टेरौ।
      होवे पूर्ण विनय यह मेरौ ॥५॥
    roman: |
      Banshi madhur adhar dhari terau
      Hove poorn vinay yah merau
    en: >-
      Put the sweet flute to your lips and play. May this prayer of mine be fulfilled.
  - hi: |
      आओ हरि पुनि माखन चाखो।
      आज लाज भारत की राखो ॥६॥
    roman: |
      Aao Hari puni makhan chakho
      Aaj laaj Bharat ki rakho
    en: >-
      Come, Hari, and taste the butter once more. Uphold the honour of Bharat today.
  - hi: |
      गोल कपोल चिबुक अरुणारे।
      मृदु मुस्कान मोहिनी डारे ॥७॥
    roman: |
      Gol kapol chibuk arunare
      Mridu muskan mohini daare
    en: >-
      Your cheeks are round and your chin is rosy, and your gentle smile casts a spell.
  - hi: |
      राजित राजिव नयन विशाला।
      मोर मुकुट वैजंती माला ॥८॥
    roman: |
      Raajit rajiv nayan vishala
      Mor mukut Vaijanti mala
    en: >-
      Your large lotus eyes shine. You wear a crown of peacock feathers and the Vaijayanti garland.
  - hi: |
      कुंडल श्रवण पीत पट आछे।
      कटि किंकिणी काछनी काछे ॥९॥
    roman: |
      Kundal shravan peet pat aachhe
      Kati kinkini kachhni kachhe
    en: >-
      There are rings in your ears, and your yellow robe is fine. Little bells circle your waist,
      and your waistcloth is neatly tucked.
  - hi: |
      नील जलज सुंदर तनु सोहे।
      छवि लखि सुर नर मुनि मन मोहे ॥१०॥
    roman: |
      Neel jalaj sundar tanu sohe
      Chhavi lakhi sur nar muni man mohe
    en: >-
      Your body is as lovely as a blue lotus. The sight of your beauty enchants the hearts of gods,
      mortals and sages.
  - hi: |
      मस्तक तिलक अलक घुँघराले।
      आओ कृष्ण बाँसुरी वाले ॥११॥
    roman: |
      Mastak tilak alak ghunghrale
      Aao Krishna bansuri wale
    en: >-
      With the tilak on your brow and your curling locks, come, Krishna, player of the flute.
  - hi: |
      करि पय पान पूतनहि तार्यो।
      अका बका कागासुर मार्यो ॥१२॥
    roman: |
      Kari pay paan Pootanahi taryo
      Aka Baka Kagasur maaryo
    en: >-
      You drank Putana's milk and set her free, and slew the demons Agha, Baka and Kagasur.
  - hi: |
      मधुवन जलत अगिन जब ज्वाला।
      भै शीतल लखतहिं नंदलाला ॥१३॥
    roman: |
      Madhuvan jalat agin jab jwala
      Bhai sheetal lakhatahin Nandlala
    en: >-
      When Madhuvan was burning in flames of fire, they grew cool at your glance, darling of Nand.
  - hi: |
      सुरपति जब ब्रज चढ़्यो रिसाई।
      मूसर धार वारि वर्षाई ॥१४॥
    roman: |
      Surpati jab Braj chadhyo risaai
      Moosar dhaar vaari varshaai
    en: >-
      When Indra, lord of the gods, fell upon Braj in anger and poured down torrents of rain,
  - hi: |
      लगत लगत ब्रज चहन बहायो।
      गोवर्धन नख धारि बचायो ॥१५॥
    roman: |
      Lagat lagat Braj chahan bahayo
      Govardhan nakh dhari bachayo
    en: >-
      and the ceaseless downpour was about to sweep Braj away, you saved it by holding Govardhan on
      your fingernail.
  - hi: |
      लखि यशुदा मन भ्रम अधिकाई।
      मुख महँ चौदह भुवन दिखाई ॥१६॥
    roman: |
      Lakhi Yashuda man bhram adhikaai
      Mukh mahan chaudah bhuvan dikhaai
    en: >-
      Seeing the doubt grow in Yashoda's mind, you showed her the fourteen worlds within your mouth.
  - hi: |
      दुष्ट कंस अति उधम मचायो।
      कोटि कमल जब फूल मँगायो ॥१७॥
    roman: |
      Dusht Kans ati udham machayo
      Koti kamal jab phool mangayo
    en: >-
      When wicked Kansa raised great turmoil and demanded ten million lotus flowers,
  - hi: |
      नाथि कालियहिं तब तुम लीन्हें।
      चरण चिह्न दै निर्भय कीन्हें ॥१८॥
    roman: |
      Nathi Kaliyahin tab tum linhen
      Charan chihn dai nirbhay kinhen
    en: >-
      you tamed the serpent Kaliya, and freed him from fear by marking him with your footprints.
  - hi: |
      करि गोपिन संग रास विलासा।
      सबकी पूरण करी अभिलाषा ॥१९॥
    roman: |
      Kari gopin sang raas vilasa
      Sabki pooran kari abhilasha
    en: >-
      You danced the raas with the gopis and fulfilled the longing of them all.
  - hi: |
      केतिक महा असुर संहार्यो।
      कंसहि केस पकड़ि दै मार्यो ॥२०॥
    roman: |
      Ketik maha asur sanharyo
      Kansahi kes pakadi dai maaryo
    en: >-
      How many great demons you destroyed! You seized Kansa by the hair and dashed him down.
  - hi: |
      मात-पिता की बंदि छुड़ाई।
      उग्रसेन कहँ राज दिलाई ॥२१॥
    roman: |
      Maat-pita ki bandi chhudaai
      Ugrasen kahan raj dilaai
    en: >-
      You freed your mother and father from prison and restored the kingdom to Ugrasen.
  - hi: |
      महि से मृतक छहों सुत लायो।
      मातु देवकी शोक मिटायो ॥२२॥
    roman: |
      Mahi se mritak chhahon sut layo
      Matu Devaki shok mitayo
    en: >-
      From beneath the earth you brought back Mother Devaki's six dead sons, and ended her grief.
  - hi: |
      भौमासुर मुर दैत्य संहारी।
      लाये षट दश सहस कुमारी ॥२३॥
    roman: |
      Bhaumasur Mur daitya sanhari
      Laaye shat dash sahas kumari
    en: >-
      You slew the demons Bhaumasur and Mura, and brought away sixteen thousand maidens.
  - hi: |
      दै भीमहिं तृण चीर सहारा।
      जरासिंधु राक्षस कहँ मारा ॥२४॥
    roman: |
      Dai Bheemahin trin cheer sahara
      Jarasindhu rakshas kahan maara
    en: >-
      You gave Bhima a sign by splitting a blade of grass, and so slew the demon Jarasandha.
  - hi: |
      असुर बकासुर आदिक मार्यो।
      भक्तन के तब कष्ट निवार्यो ॥२५॥
    roman: |
      Asur Bakasur aadik maaryo
      Bhaktan ke tab kasht nivaryo
    en: >-
      You killed Bakasur and other demons, and so ended the suffering of your devotees.
  - hi: |
      दीन सुदामा के दुख टार्यो।
      तंदुल तीन मूँठ मुख डार्यो ॥२६॥
    roman: |
      Deen Sudama ke dukh taryo
      Tandul teen moonth mukh daaryo
    en: >-
      You drove away poor Sudama's sorrows, putting three handfuls of his rice into your mouth.
  - hi: |
      प्रेम के साग विदुर घर माँगे।
      दुर्योधन के मेवा त्यागे ॥२७॥
    roman: |
      Prem ke saag Vidur ghar maange
      Duryodhan ke meva tyage
    en: >-
      You asked for the greens offered with love in Vidur's home, and refused Duryodhan's
      delicacies.
  - hi: |
      लखी प्रेम की महिमा भारी।
      ऐसे श्याम दीन हितकारी ॥२८॥
    roman: |
      Lakhi prem ki mahima bhari
      Aise Shyam deen hitkari
    en: >-
      You saw the great worth of love. Such is Shyam, the friend of the lowly.
  - hi: |
      भारत के पारथ रथ हाँके।
      लिये चक्र कर नहिं बल थाके ॥२९॥
    roman: |
      Bharat ke Parath rath haanke
      Liye chakra kar nahin bal thake
    en: >-
      In the Bharata war you drove Arjun's chariot. You took the discus in your hand, and your
      strength never tired.
  - hi: |
      निज गीता के ज्ञान सुनाये।
      भक्तन हृदय सुधा वर्षाये ॥३०॥
    roman: |
      Nij Gita ke gyan sunaye
      Bhaktan hriday sudha varshaye
    en: >-
      You spoke the wisdom of your Gita and rained nectar on your devotees' hearts.
  - hi: |
      मीरा थी ऐसी मतवाली।
      विष पी गई बजाकर ताली ॥३१॥
    roman: |
      Meera thi aisi matwali
      Vish pee gayi bajakar taali
    en: >-
      Meera was so enraptured that she drank the poison, clapping her hands.
  - hi: |
      राना भेजा साँप पिटारी।
      शालिग्राम बने बनवारी ॥३२॥
    roman: |
      Rana bheja saanp pitari
      Shaligram bane Banwari
    en: >-
      The Rana sent her a snake in a basket, and you, Banwari, became a sacred Shaligram stone
      within it.
  - hi: |
      निज माया तुम विधिहिं दिखायो।
      उर ते संशय सकल मिटायो ॥३३॥
    roman: |
      Nij maya tum Vidhihin dikhayo
      Ur te sanshay sakal mitayo
    en: >-
      You showed Brahma your power of illusion and cleared every doubt from his heart.
  - hi: |
      तब शत निंदा करि तत्काला।
      जीवन मुक्त भयो शिशुपाला ॥३४॥
    roman: |
      Tab shat ninda kari tatkala
      Jeevan mukt bhayo Shishupala
    en: >-
      Then Shishupal, having insulted you a hundred times, was in that instant set free from life.
  - hi: |
      जबहिं द्रौपदी टेर लगाई।
      दीनानाथ लाज अब जाई ॥३५॥
    roman: |
      Jabahin Draupadi ter lagaai
      Deenanath laaj ab jaai
    en: >-
      When Draupadi cried out, “Lord of the helpless, my honour is about to be lost,”
  - hi: |
      तुरतहिं वसन बने नंदलाला।
      बढ़े चीर भै अरि मुँह काला ॥३६॥
    roman: |
      Turatahin vasan bane Nandlala
      Badhe cheer bhai ari munh kala
    en: >-
      you at once became her garment, darling of Nand. The cloth grew longer and longer, and her
      enemies were put to shame.
  - hi: |
      अस अनाथ के नाथ कन्हैया।
      डूबत भँवर बचावै नैया ॥३७॥
    roman: |
      As anath ke nath Kanhaiya
      Doobat bhanvar bachavai naiya
    en: >-
      Such is Kanhaiya, protector of the unprotected, who saves the boat that is sinking in the
      whirlpool.
  - hi: |
      सुंदरदास आस उर धारी।
      दया दृष्टि कीजै बनवारी ॥३८॥
    roman: |
      Sundardas aas ur dhari
      Daya drishti keejai Banwari
    en: >-
      Sundardas holds this hope in his heart: look on me with mercy, Banwari.
  - hi: |
      नाथ सकल मम कुमति निवारो।
      क्षमहु बेगि अपराध हमारो ॥३९॥
    roman: |
      Nath sakal mam kumati nivaro
      Kshamahu begi apradh hamaro
    en: >-
      Lord, drive away all my evil thoughts, and swiftly forgive my offences.
  - hi: |
      खोलो पट अब दर्शन दीजै।
      बोलो कृष्ण कन्हैया की जै ॥४०॥
    roman: |
      Kholo pat ab darshan deejai
      Bolo Krishna Kanhaiya ki jai
    en: >-
      Open the doors now and let us see you. Let all say, “Victory to Krishna Kanhaiya!”
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      यह चालीसा कृष्ण का
      पाठ करै उर धारि।
      अष्ट सिद्धि नव निधि फल
      लहै पदारथ चारि॥
    roman: |
      Yah chalisa Krishna ka
      Paath karai ur dhari
      Asht siddhi nav nidhi phal
      Lahai padarath chari
    en: >-
      Whoever takes this Chalisa of Krishna to heart and recites it gains the eight powers, the nine
      treasures and the four goals of life.
