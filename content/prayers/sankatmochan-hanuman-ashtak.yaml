category: stotram
deity: hanuman
language: awa
title:
  hi: संकटमोचन हनुमानाष्टक
  roman: Sankatmochan Hanumanashtak
  en: Sankatmochan Hanuman Ashtak
alternativeTitles:
  [
    Hanuman Ashtak,
    हनुमान अष्टक,
    Sankat Mochan Naam Tiharo,
    संकटमोचन नाम तिहारो,
    Baal Samay Rabi Bhakshi Liyo,
    बाल समय रबि भक्षि लियो,
  ]
author:
  hi: गोस्वामी तुलसीदास
  en: Goswami Tulsidas
occasion:
  hi: इसका पाठ संकट के समय तथा मंगलवार और शनिवार को, प्रायः हनुमान चालीसा के बाद किया जाता है।
  en: Recited in times of trouble and on Tuesdays and Saturdays, often after the Hanuman Chalisa.
verses:
  - heading: { hi: मत्तगयंद छंद, roman: Mattagayand Chhand, en: Mattagayand Chhand }
    hi: |
      बाल समय रबि भक्षि लियो तब
      तीनहुँ लोक भयो अँधियारो।
      ताहि सों त्रास भयो जग को
      यह संकट काहु सों जात न टारो।
      देवन आनि करी बिनती तब
      छाँड़ि दियो रबि कष्ट निवारो।
      को नहिं जानत है जग में कपि
      संकटमोचन नाम तिहारो ॥१॥
    roman: |
      Baal samay Rabi bhakshi liyo tab
      Teenahun lok bhayo andhiyaro
      Tahi son traas bhayo jag ko
      Yah sankat kahu son jaat na taro
      Devan aani kari binti tab
      Chhaandi diyo Rabi kasht nivaro
      Ko nahin jaanat hai jag mein Kapi
      Sankatmochan naam tiharo
    en: >-
      As a child you swallowed the sun, and darkness fell on all three worlds. The world was
      terrified, and no one could avert the calamity. Then the gods came and pleaded, and you
      released the sun and ended their distress. Who in the world does not know, Hanuman, that your
      name is Sankatmochan, the deliverer from trouble?
  - hi: |
      बालि की त्रास कपीस बसै गिरि
      जात महाप्रभु पंथ निहारो।
      चौंकि महा मुनि साप दियो तब
      चाहिय कौन बिचार बिचारो।
      कै द्विज रूप लिवाय महाप्रभु
      सो तुम दास के सोक निवारो।
      को नहिं जानत है जग में कपि
      संकटमोचन नाम तिहारो ॥२॥
    roman: |
      Baali ki traas Kapis basai giri
      Jaat Mahaprabhu panth niharo
      Chaunki maha muni saap diyo tab
      Chahiya kaun bichar bicharo
      Kai dwij roop livay Mahaprabhu
      So tum daas ke sok nivaro
      Ko nahin jaanat hai jag mein Kapi
      Sankatmochan naam tiharo
    en: >-
      In fear of Bali, whom a great sage had cursed, the monkey king Sugriv lived on the mountain.
      Seeing the great Lord pass along the path, he was startled and wondered what should be done.
      You took the form of a brahmin, brought the great Lord to him and ended his servant's grief.
      Who in the world does not know, Hanuman, that your name is Sankatmochan, the deliverer from
      trouble?
  - hi: |
      अंगद के सँग लेन गये सिय
      खोज कपीस यह बैन उचारो।
      जीवत ना बचिहौ हम सो जु
      बिना सुधि लाए इहाँ पगु धारो।
      हेरि थके तट सिंधु सबै तब
      लाय सिया-सुधि प्रान उबारो।
      को नहिं जानत है जग में कपि
      संकटमोचन नाम तिहारो ॥३॥
    roman: |
      Angad ke sang len gaye Siya
      Khoj Kapis yah bain ucharo
      Jeevat na bachihau ham so ju
      Bina sudhi laaye ihan pagu dharo
      Heri thake tat sindhu sabai tab
      Laay Siya-sudhi pran ubaro
      Ko nahin jaanat hai jag mein Kapi
      Sankatmochan naam tiharo
    en: >-
      When you went with Angad in search of Sita, the monkey king declared, “You will not escape me
      alive if you set foot here without news of her.” All stood weary of searching on the ocean's
      shore; then you brought word of Sita and saved their lives. Who in the world does not know,
      Hanuman, that your name is Sankatmochan, the deliverer from trouble?
  - hi: |
      रावन त्रास दई सिय को सब
      राक्षसि सों कहि सोक निवारो।
      ताहि समय हनुमान महाप्रभु
      जाय महा रजनीचर मारो।
      चाहत सीय असोक सों आगि सु
      दै प्रभु मुद्रिका सोक निवारो।
      को नहिं जानत है जग में कपि
      संकटमोचन नाम तिहारो ॥४॥
    roman: |
      Ravan traas dayi Siya ko sab
      Rakshasi son kahi sok nivaro
      Tahi samay Hanuman Mahaprabhu
      Jaay maha rajnichar maaro
      Chahat Seeya asok son aagi su
      Dai Prabhu mudrika sok nivaro
      Ko nahin jaanat hai jag mein Kapi
      Sankatmochan naam tiharo
    en: >-
      Ravan tormented Sita with all his demonesses, and she begged them to end her grief. At that
      very time, great Lord Hanuman, you went and slew mighty demons. When Sita was asking the
      ashoka tree for fire, you gave her the Lord's ring and ended her sorrow. Who in the world does
      not know, Hanuman, that your name is Sankatmochan, the deliverer from trouble?
  - hi: |
      बान लग्यो उर लछिमन के तब
      प्रान तजे सुत रावन मारो।
      लै गृह बैद्य सुषेन समेत
      तबै गिरि द्रोन सु बीर उपारो।
      आनि सजीवन हाथ दई तब
      लछिमन के तुम प्रान उबारो।
      को नहिं जानत है जग में कपि
      संकटमोचन नाम तिहारो ॥५॥
    roman: |
      Baan lagyo ur Lachhiman ke tab
      Pran taje sut Ravan maaro
      Lai grih baidya Sushen samet
      Tabai giri Dron su beer uparo
      Aani Sajeevan haath dayi tab
      Lachhiman ke tum pran ubaro
      Ko nahin jaanat hai jag mein Kapi
      Sankatmochan naam tiharo
    en: >-
      An arrow shot by Ravan's son struck Lakshman in the chest, and his life was ebbing away. You
      fetched the physician Sushen, house and all, and then, brave one, uprooted Mount Drona. You
      brought the life-giving herb, handed it over and saved Lakshman's life. Who in the world does
      not know, Hanuman, that your name is Sankatmochan, the deliverer from trouble?
  - hi: |
      रावन जुद्ध अजान कियो तब
      नाग कि फाँस सबै सिर डारो।
      श्रीरघुनाथ समेत सबै दल
      मोह भयो यह संकट भारो।
      आनि खगेस तबै हनुमान जु
      बंधन काटि सुत्रास निवारो।
      को नहिं जानत है जग में कपि
      संकटमोचन नाम तिहारो ॥६॥
    roman: |
      Ravan juddh ajaan kiyo tab
      Naag ki phaans sabai sir daaro
      Shri Raghunath samet sabai dal
      Moh bhayo yah sankat bharo
      Aani Khages tabai Hanuman ju
      Bandhan kaati sutraas nivaro
      Ko nahin jaanat hai jag mein Kapi
      Sankatmochan naam tiharo
    en: >-
      Ravan fought a war of stealth and cast the serpent noose over them all. The whole army, and
      Ram with it, lay senseless, and grave was the danger. Then, Hanuman, you brought Garuda, king
      of birds, had their bonds cut and ended the great terror. Who in the world does not know,
      Hanuman, that your name is Sankatmochan, the deliverer from trouble?
  - hi: |
      बंधु समेत जबै अहिरावन
      लै रघुनाथ पताल सिधारो।
      देबिहिं पूजि भली बिधि सों बलि
      देउ सबै मिलि मंत्र बिचारो।
      जाय सहाय भयो तब ही
      अहिरावन सैन्य समेत सँहारो।
      को नहिं जानत है जग में कपि
      संकटमोचन नाम तिहारो ॥७॥
    roman: |
      Bandhu samet jabai Ahiravan
      Lai Raghunath pataal sidharo
      Debihin pooji bhali bidhi son bali
      Deu sabai mili mantra bicharo
      Jaay sahay bhayo tab hi
      Ahiravan sainya samet sanharo
      Ko nahin jaanat hai jag mein Kapi
      Sankatmochan naam tiharo
    en: >-
      When Ahiravan carried Ram and his brother off to the netherworld, the demons all resolved to
      worship the goddess with due rites and offer them in sacrifice. At that moment you went to
      their aid, and destroyed Ahiravan together with his army. Who in the world does not know,
      Hanuman, that your name is Sankatmochan, the deliverer from trouble?
  - hi: |
      काज किये बड़ देवन के तुम
      बीर महाप्रभु देखि बिचारो।
      कौन सो संकट मोर गरीब को
      जो तुमसों नहिं जात है टारो।
      बेगि हरो हनुमान महाप्रभु
      जो कछु संकट होय हमारो।
      को नहिं जानत है जग में कपि
      संकटमोचन नाम तिहारो ॥८॥
    roman: |
      Kaaj kiye bad devan ke tum
      Beer Mahaprabhu dekhi bicharo
      Kaun so sankat mor gareeb ko
      Jo tumson nahin jaat hai taro
      Begi haro Hanuman Mahaprabhu
      Jo kachhu sankat hoy hamaro
      Ko nahin jaanat hai jag mein Kapi
      Sankatmochan naam tiharo
    en: >-
      You have done great deeds for the gods. Brave and mighty Lord, look and consider: what trouble
      can a poor soul like me have that you cannot remove? Great Lord Hanuman, swiftly take away
      whatever troubles are mine. Who in the world does not know, Hanuman, that your name is
      Sankatmochan, the deliverer from trouble?
  - heading: { hi: दोहा, roman: Doha, en: Doha }
    hi: |
      लाल देह लाली लसे
      अरु धरि लाल लँगूर।
      बज्र देह दानव दलन
      जय जय जय कपि सूर॥
    roman: |
      Laal deh laali lase
      Aru dhari laal langoor
      Bajra deh danav dalan
      Jai jai jai Kapi soor
    en: >-
      Your red body glows with vermilion, and you bear a long red tail. With a body hard as the
      thunderbolt you crush the demons. Victory, victory, victory to you, heroic monkey.
